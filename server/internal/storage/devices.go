package storage

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	tokenByteCount = 32
	// The cache saves a query per request. A token is purged only after months without use, so a
	// cached token is never one that the purge has removed.
	deviceCacheSize = 50_000
	deviceCacheTTL  = time.Minute
)

// RegisterDevice creates a device and returns its token.
func (s *Store) RegisterDevice(ctx context.Context) (string, error) {
	randomBytes := make([]byte, tokenByteCount)
	rand.Read(randomBytes)
	token := base64.RawURLEncoding.EncodeToString(randomBytes)

	err := s.executeStatement(ctx, "INSERT INTO devices (token_hash) VALUES ($1)", hashCredential([]byte(token)))
	if err != nil {
		return "", err
	}
	return token, nil
}

// AuthenticateDevice returns the id of the device that holds token, or ErrUnknownToken.
func (s *Store) AuthenticateDevice(ctx context.Context, token string) (uuid.UUID, error) {
	tokenHash := hashCredential([]byte(token))
	if deviceID, isCached := s.deviceIDCache.Get(string(tokenHash)); isCached {
		return deviceID, nil
	}

	deviceID, err := s.deviceIDBatcher.submitInput(ctx, tokenHash)
	if err != nil {
		return uuid.Nil, err
	}
	if !deviceID.Valid {
		return uuid.Nil, ErrUnknownToken
	}
	s.deviceIDCache.Add(string(tokenHash), deviceID.UUID)
	return deviceID.UUID, nil
}

// findDeviceIDs also marks the devices as seen today. A locked row is being marked by another replica,
// and waiting for it could deadlock.
func (s *Store) findDeviceIDs(ctx context.Context, tokenHashes [][]byte) ([]uuid.NullUUID, error) {
	return queryRows(ctx, s.pool, pgx.RowTo[uuid.NullUUID], `
		WITH touched AS (
			UPDATE devices SET last_seen_on = current_date WHERE id = ANY(ARRAY(
				SELECT id FROM devices WHERE token_hash = ANY($1) AND last_seen_on < current_date
				FOR UPDATE SKIP LOCKED
			))
		)
		SELECT (SELECT id FROM devices WHERE token_hash = requested.token_hash)
		FROM unnest($1::bytea[]) WITH ORDINALITY AS requested (token_hash, position)
		ORDER BY position`, tokenHashes)
}
