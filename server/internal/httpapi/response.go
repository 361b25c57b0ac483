package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"evensay/server/internal/ai"
	"evensay/server/internal/storage"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It appears only in logs.
const statusClientClosedRequest = 499

var (
	errRouteNotFound   = errors.New("no route matches this method and path")
	errRateLimited     = errors.New("too many requests in the last minute")
	errBodyInterrupted = errors.New("the request body did not arrive completely")
)

// apiError is an error response.
type apiError struct {
	status  int
	Code    string `json:"code"`
	Message string `json:"message"`
}

func (e *apiError) Error() string {
	return e.Message
}

func newInvalidRequestError(message string) error {
	return &apiError{http.StatusBadRequest, "invalid_request", message}
}

func newTooLargeError(fieldName string, maxBytes int64) error {
	message := fmt.Sprintf("%s must be at most %d bytes", fieldName, maxBytes)
	return &apiError{http.StatusRequestEntityTooLarge, "body_too_large", message}
}

var sentinelResponses = []struct {
	sentinel error
	status   int
	code     string
}{
	{errRouteNotFound, http.StatusNotFound, "not_found"},
	{errRateLimited, http.StatusTooManyRequests, "rate_limited"},
	{errBodyInterrupted, http.StatusServiceUnavailable, "unavailable"},
	{storage.ErrUnknownToken, http.StatusUnauthorized, "unauthorized"},
	{storage.ErrDailyLimitReached, http.StatusTooManyRequests, "daily_limit_reached"},
	{storage.ErrSyncGroupNotFound, http.StatusNotFound, "sync_group_not_found"},
	{storage.ErrSyncGroupFull, http.StatusConflict, "sync_group_full"},
	{storage.ErrSyncGroupDeleted, http.StatusGone, "sync_group_deleted"},
	{storage.ErrUnavailable, http.StatusServiceUnavailable, "unavailable"},
	{ai.ErrRefused, http.StatusUnprocessableEntity, "ai_refused"},
	{ai.ErrUnavailable, http.StatusBadGateway, "ai_unavailable"},
	{ai.ErrTimeout, http.StatusGatewayTimeout, "ai_unavailable"},
	{ai.ErrInvalidOutput, http.StatusBadGateway, "ai_invalid_output"},
	{context.Canceled, statusClientClosedRequest, "unavailable"},
}

// mapError gives the client only the sentinel's message. The wrapped detail is for the log.
func mapError(err error) *apiError {
	if response, ok := errors.AsType[*apiError](err); ok {
		return response
	}
	for _, response := range sentinelResponses {
		if errors.Is(err, response.sentinel) {
			return &apiError{response.status, response.code, response.sentinel.Error()}
		}
	}
	return &apiError{http.StatusInternalServerError, "internal", "an unexpected error occurred"}
}

func (a *api) writeError(w http.ResponseWriter, r *http.Request, err error) {
	response := mapError(err)
	switch {
	case response.status >= http.StatusInternalServerError:
		a.logger.ErrorContext(r.Context(), "request failed", "route", describeRoute(r), "error", err)
	case errors.Is(err, storage.ErrUnknownToken):
		w.Header().Set("WWW-Authenticate", "Bearer")
	case errors.Is(err, storage.ErrDailyLimitReached):
		w.Header().Set("Retry-After", strconv.Itoa(countSecondsUntilNextUTCDay(time.Now())))
	}
	a.writeJSON(w, response.status, response)
}

func countSecondsUntilNextUTCDay(now time.Time) int {
	const secondsPerDay = 24 * 60 * 60
	return int(secondsPerDay - now.Unix()%secondsPerDay)
}

func (a *api) writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if json.NewEncoder(w).Encode(body) != nil {
		// The network error is left out because it holds the client's IP address.
		a.logger.Warn("the connection closed before the response was written")
	}
}
