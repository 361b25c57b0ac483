package main

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-co-op/gocron/v2"

	"evensay/server/internal/storage"
)

const purgeInterval = 24 * time.Hour

// schedulePurge also purges at start, so that frequent restarts cannot postpone it for ever.
func schedulePurge(store *storage.Store, logger *slog.Logger) (stop func(), err error) {
	scheduler, err := gocron.NewScheduler()
	if err != nil {
		return nil, err
	}
	purgeExpiredData := func(ctx context.Context) {
		result, err := store.PurgeExpiredData(ctx)
		if err != nil {
			logger.Error("purge failed", "error", err)
			return
		}
		logger.Info("purge finished", "group_count", result.GroupCount, "device_count", result.DeviceCount)
	}
	if _, err := scheduler.NewJob(
		gocron.DurationJob(purgeInterval),
		gocron.NewTask(purgeExpiredData),
		gocron.WithStartAt(gocron.WithStartImmediately()),
	); err != nil {
		return nil, err
	}

	scheduler.Start()
	return func() {
		if err := scheduler.Shutdown(); err != nil {
			logger.Error("the purge did not stop", "error", err)
		}
	}, nil
}
