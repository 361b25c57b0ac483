package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"evensay/server/internal/storage"
)

type deviceIDContextKey struct{}

func (a *api) registerDevice(w http.ResponseWriter, r *http.Request) error {
	token, err := a.store.RegisterDevice(r.Context())
	if err != nil {
		return err
	}
	a.writeJSON(w, http.StatusCreated, map[string]string{"token": token})
	return nil
}

func (a *api) authenticateDevice(next http.Handler) http.Handler {
	return a.adaptHandler(func(w http.ResponseWriter, r *http.Request) error {
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return storage.ErrUnknownToken
		}
		deviceID, err := a.store.AuthenticateDevice(r.Context(), token)
		if err != nil {
			return err
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), deviceIDContextKey{}, deviceID)))
		return nil
	})
}

// getDeviceID may be called only behind authenticateDevice.
func getDeviceID(r *http.Request) uuid.UUID {
	return r.Context().Value(deviceIDContextKey{}).(uuid.UUID)
}
