package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
)

// logRequests logs the route pattern instead of the URL, and nothing that identifies the caller.
func (a *api) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		wrappedWriter := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(wrappedWriter, r)
		// A first sync makes thousands of writes, which would drown out every other line.
		if r.Method == http.MethodPut && wrappedWriter.Status() == http.StatusNoContent {
			return
		}
		a.logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("route", describeRoute(r)),
			slog.Int("status", wrappedWriter.Status()),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()))
	})
}

func describeRoute(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		return "unmatched"
	}
	return r.Method + " " + pattern
}

// recoverPanics replaces chi's Recoverer, which logs the panic value: that value can hold user text.
func (a *api) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				a.writeError(w, r, fmt.Errorf("panic of type %T\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func resolveClientIP(trustedProxyCIDRs []string) func(http.Handler) http.Handler {
	if len(trustedProxyCIDRs) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxyCIDRs...)
}

// limitRate counts in this process only. httprate sets Retry-After.
func (a *api) limitRate(requestsPerMinute int, getKey httprate.KeyFunc) func(http.Handler) http.Handler {
	return httprate.LimitBy(requestsPerMinute, time.Minute, getKey,
		httprate.WithLimitHandler(a.respondWith(errRateLimited)),
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}))
}

func getClientIPKey(r *http.Request) (string, error) {
	return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
}

func getDeviceKey(r *http.Request) (string, error) {
	return getDeviceID(r).String(), nil
}
