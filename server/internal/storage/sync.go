package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	// MaxGroupBytes limits the sum of a group's ciphertexts.
	MaxGroupBytes = 100 << 20

	dailyGroupLimit = 5
	maxPageRecords  = 500
	maxPageBytes    = 1 << 20
)

// SyncSecret selects a sync group. Every sync method takes one and reaches only that group.
type SyncSecret []byte

// SyncRecord is an encrypted record or tombstone.
type SyncRecord struct {
	ID         uuid.UUID
	UpdatedAt  time.Time
	Deleted    bool
	Ciphertext []byte
}

// SyncPage is a run of records in write order.
type SyncPage struct {
	Records []SyncRecord
	Cursor  int64
	HasMore bool
}

// SyncDevice is a device that created or read a group.
type SyncDevice struct {
	FirstSeenAt time.Time
	LastSeenAt  time.Time
	IsCurrent   bool
}

// CreateSyncGroup creates the group unless it exists. Only a new group counts against the daily limit.
func (s *Store) CreateSyncGroup(ctx context.Context, secret SyncSecret, deviceID uuid.UUID) error {
	return s.executeStatement(ctx, "SELECT create_sync_group($1, $2, $3)",
		hashCredential(secret), deviceID, dailyGroupLimit)
}

// DeleteSyncGroup removes the group's records and devices for good. An unknown secret is not an error.
func (s *Store) DeleteSyncGroup(ctx context.Context, secret SyncSecret) error {
	return s.executeStatement(ctx, "SELECT delete_sync_group($1)", hashCredential(secret))
}

// PutSyncRecord stores record unless the stored version is a tombstone or at least as new.
func (s *Store) PutSyncRecord(ctx context.Context, secret SyncSecret, collection string, record SyncRecord) error {
	// pgx sends a byte array as it is, but converts a uuid.UUID to text and back.
	return s.executeStatement(ctx, "SELECT put_sync_record($1, $2, $3, $4, $5, $6, $7)",
		hashCredential(secret), collection, [16]byte(record.ID), record.UpdatedAt, record.Deleted, record.Ciphertext,
		MaxGroupBytes)
}

// ListSyncDevices returns the group's devices, including deviceID, oldest first.
func (s *Store) ListSyncDevices(ctx context.Context, secret SyncSecret, deviceID uuid.UUID) ([]SyncDevice, error) {
	groupID, err := s.touchSyncGroup(ctx, secret, deviceID)
	if err != nil {
		return nil, err
	}
	return queryRows(ctx, s.pool, pgx.RowToStructByPos[SyncDevice], `
		SELECT first_seen_at, last_seen_at, device_id = $2
		FROM sync_group_devices WHERE group_id = $1 ORDER BY first_seen_at`, groupID, deviceID)
}

// ListSyncRecords returns the first page of the collection's records that were written after cursor.
func (s *Store) ListSyncRecords(
	ctx context.Context, secret SyncSecret, deviceID uuid.UUID, collection string, cursor int64,
) (SyncPage, error) {
	groupID, err := s.touchSyncGroup(ctx, secret, deviceID)
	if err != nil {
		return SyncPage{}, err
	}

	page := SyncPage{Cursor: cursor}
	// Each row overwrites Cursor and HasMore, which leaves those of the last row.
	scanRecord := func(row pgx.CollectableRow) (SyncRecord, error) {
		var record SyncRecord
		err := row.Scan(&record.ID, &record.UpdatedAt, &record.Deleted, &record.Ciphertext, &page.Cursor, &page.HasMore)
		return record, err
	}
	page.Records, err = queryRows(ctx, s.pool, scanRecord, `
		SELECT id, updated_at, deleted, ciphertext, sequence, has_next
		FROM (
			SELECT *,
				sum(octet_length(ciphertext)) OVER write_order AS cumulative_bytes,
				lead(sequence) OVER write_order IS NOT NULL AS has_next
			FROM sync_records
			WHERE group_id = $1 AND collection = $2 AND sequence > $3
				AND sequence > 0 -- the predicate of sync_records_by_sequence
			WINDOW write_order AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
			ORDER BY sequence LIMIT $4
		) AS candidates
		WHERE cumulative_bytes <= $5
		ORDER BY sequence`, groupID, collection, cursor, maxPageRecords, maxPageBytes)
	return page, err
}

func (s *Store) touchSyncGroup(ctx context.Context, secret SyncSecret, deviceID uuid.UUID) (int64, error) {
	groupIDs, err := queryRows(ctx, s.pool, pgx.RowTo[int64], "SELECT touch_sync_group($1, $2)",
		hashCredential(secret), deviceID)
	if err != nil {
		return 0, err
	}
	return groupIDs[0], nil
}
