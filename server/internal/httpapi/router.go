// Package httpapi implements openapi.yaml: it decodes and validates requests and writes responses.
package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"evensay/server/internal/ai"
	"evensay/server/internal/config"
	"evensay/server/internal/storage"
)

// maxBodyBytes fits the largest valid request, a voice turn whose every character is an escaped emoji.
const maxBodyBytes = 320 << 10

type api struct {
	store  *storage.Store
	logger *slog.Logger
}

// NewRouter returns the handler for every route.
func NewRouter(settings config.Config, store *storage.Store, aiClient *ai.Client, logger *slog.Logger) http.Handler {
	a := &api{store: store, logger: logger}

	router := chi.NewRouter()
	router.Use(
		a.logRequests,
		a.recoverPanics,
		middleware.RequestSize(maxBodyBytes),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	// The cors package treats an empty list as "every origin".
	if len(settings.CORSAllowedOrigins) > 0 {
		router.Use(cors.Handler(cors.Options{
			AllowedOrigins: settings.CORSAllowedOrigins,
			AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
			AllowedHeaders: []string{"Authorization", "Content-Type", syncSecretHeader},
			ExposedHeaders: []string{"Retry-After"},
			MaxAge:         600,
		}))
	}
	router.NotFound(a.respondWith(errRouteNotFound))
	router.MethodNotAllowed(a.respondWith(errRouteNotFound))

	router.Get("/healthz", a.adaptHandler(a.getHealth))
	router.With(resolveClientIP(settings.TrustedProxyCIDRs), a.limitRate(settings.RegistrationRateLimit, getClientIPKey)).
		Post("/devices", a.adaptHandler(a.registerDevice))

	router.Group(func(router chi.Router) {
		router.Use(a.authenticateDevice, a.limitRate(settings.AIRateLimit, getDeviceKey))
		router.Post("/ai/analyse", newAIHandler(a, aiClient.Analyse))
		router.Post("/ai/rewrite", newAIHandler(a, aiClient.Rewrite))
		router.Post("/ai/reflect", newAIHandler(a, aiClient.Reflect))
		router.Post("/ai/voice", newAIHandler(a, aiClient.Reply))
	})

	router.Group(func(router chi.Router) {
		router.Use(a.authenticateDevice, a.limitRate(settings.SyncRateLimit, getDeviceKey))
		router.Post("/sync", a.adaptSyncHandler(a.createSyncGroup))
		router.Get("/sync", a.adaptSyncHandler(a.getSyncGroup))
		router.Delete("/sync", a.adaptSyncHandler(a.deleteSyncGroup))
		router.Get("/sync/{collection}", a.adaptSyncHandler(a.listSyncRecords))
		router.Put("/sync/{collection}/{id}", a.adaptSyncHandler(a.putSyncRecord))
	})
	return router
}

// adaptHandler turns a handler's error into the error response.
func (a *api) adaptHandler(handler func(http.ResponseWriter, *http.Request) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if err := handler(w, r); err != nil {
			a.writeError(w, r, err)
		}
	}
}

func (a *api) respondWith(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { a.writeError(w, r, err) }
}

func (a *api) getHealth(w http.ResponseWriter, r *http.Request) error {
	if err := a.store.Ping(r.Context()); err != nil {
		return err
	}
	a.writeJSON(w, http.StatusOK, map[string]string{"status": "ok"})
	return nil
}
