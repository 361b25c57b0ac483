package storage

import (
	"context"
	"fmt"
)

// PurgeResult counts what a purge removed.
type PurgeResult struct {
	GroupCount  int64
	DeviceCount int64
}

// PurgeExpiredData deletes sync groups and device tokens unused for 24 months, and past usage counters.
// Replicas can run it concurrently. It can take longer than queryTimeout, so only ctx bounds it.
func (s *Store) PurgeExpiredData(ctx context.Context) (PurgeResult, error) {
	var result PurgeResult

	// Small transactions keep their progress if the server stops during a long purge.
	for {
		commandTag, err := s.pool.Exec(ctx, `
			SELECT delete_sync_group(secret_hash) FROM (
				SELECT secret_hash FROM sync_groups WHERE last_used_on < current_date - interval '24 months'
				LIMIT 20 FOR UPDATE SKIP LOCKED
			) AS expired`)
		if err != nil {
			return result, fmt.Errorf("purge sync groups: %w", err)
		}
		if commandTag.RowsAffected() == 0 {
			break
		}
		result.GroupCount += commandTag.RowsAffected()
	}

	commandTag, err := s.pool.Exec(ctx, "DELETE FROM devices WHERE last_seen_on < current_date - interval '24 months'")
	if err != nil {
		return result, fmt.Errorf("purge devices: %w", err)
	}
	result.DeviceCount = commandTag.RowsAffected()

	if _, err := s.pool.Exec(ctx, "DELETE FROM daily_device_usage WHERE day < current_date"); err != nil {
		return result, fmt.Errorf("purge usage counters: %w", err)
	}
	return result, nil
}
