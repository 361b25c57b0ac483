// Command server runs the Evensay API. docs/configuration.md lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"evensay/server/internal/ai"
	"evensay/server/internal/config"
	"evensay/server/internal/httpapi"
	"evensay/server/internal/storage"
)

const (
	// aiTimeout leaves time to answer before the app gives up after 30 seconds.
	aiTimeout         = 25 * time.Second
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = 60 * time.Second
	idleTimeout       = 120 * time.Second
	shutdownTimeout   = aiTimeout + 5*time.Second
	maxHeaderBytes    = 16 << 10
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load()
	if err != nil {
		return err
	}
	store, err := storage.Open(ctx, storage.Options{
		DatabaseURL:        settings.DatabaseURL,
		MaxConnections:     settings.DatabaseMaxConnections,
		AIDeviceDailyLimit: settings.AIDeviceDailyLimit,
		AITotalDailyLimit:  settings.AITotalDailyLimit,
	})
	if err != nil {
		return fmt.Errorf("open the database in DATABASE_URL: %w", err)
	}
	defer store.Close()

	stopPurge, err := schedulePurge(store, logger)
	if err != nil {
		return fmt.Errorf("schedule the purge: %w", err)
	}
	defer stopPurge()

	aiClient := ai.NewClient(ai.Options{
		BaseURL: settings.AIBaseURL,
		APIKey:  settings.AIAPIKey,
		Model:   settings.AIModel,
		Timeout: aiTimeout,
	})
	return serveHTTP(ctx, settings.HTTPAddress, httpapi.NewRouter(settings, store, aiClient, logger), logger)
}

// serveHTTP serves until ctx ends, and then lets the requests in flight finish.
func serveHTTP(ctx context.Context, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}
