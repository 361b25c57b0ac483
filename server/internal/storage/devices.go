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

	deviceIDs, err := queryRows(ctx, s.pool, pgx.RowTo[uuid.UUID], `
		WITH touched AS (
			UPDATE devices SET last_seen_on = current_date WHERE token_hash = $1 AND last_seen_on < current_date
		)
		SELECT id FROM devices WHERE token_hash = $1`, tokenHash)
	if err != nil {
		return uuid.Nil, err
	}
	if len(deviceIDs) == 0 {
		return uuid.Nil, ErrUnknownToken
	}
	s.deviceIDCache.Add(string(tokenHash), deviceIDs[0])
	return deviceIDs[0], nil
}
