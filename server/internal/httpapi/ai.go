package httpapi

import (
	"context"
	"net/http"
)

// newAIHandler is the path of all four AI calls. Only a valid request counts against the daily limits.
// callModel gets the request's context, so a client that disconnects cancels the provider call.
func newAIHandler[Request, Response any](
	a *api, callModel func(context.Context, Request) (Response, error),
) http.HandlerFunc {
	return a.adaptHandler(func(w http.ResponseWriter, r *http.Request) error {
		request, err := decodeBody[Request](r.Body)
		if err != nil {
			return err
		}
		if err := a.store.ReserveAICall(r.Context(), getDeviceID(r)); err != nil {
			return err
		}
		response, err := callModel(r.Context(), request)
		if err != nil {
			return err
		}
		a.writeJSON(w, http.StatusOK, response)
		return nil
	})
}
