package storage

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// ReserveAICall counts one call against the device's and the total daily limit, or returns
// ErrDailyLimitReached. Calls are batched, because each would otherwise hold the lock on the day's
// total for a whole commit.
func (s *Store) ReserveAICall(ctx context.Context, deviceID uuid.UUID) error {
	isAllowed, err := s.aiCallBatcher.submitInput(ctx, deviceID)
	if err != nil {
		return err
	}
	if !isAllowed {
		return ErrDailyLimitReached
	}
	return nil
}

func (s *Store) reserveAICalls(ctx context.Context, deviceIDs []uuid.UUID) ([]bool, error) {
	return queryRows(ctx, s.pool, pgx.RowTo[bool], "SELECT reserve_ai_calls($1, $2, $3)",
		deviceIDs, s.options.AIDeviceDailyLimit, s.options.AITotalDailyLimit)
}
