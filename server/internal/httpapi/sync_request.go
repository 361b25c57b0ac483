package httpapi

import (
	"encoding/base64"
	"io"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"evensay/server/internal/storage"
)

const (
	syncSecretHeader    = "Sync-Secret"
	syncSecretByteCount = 32
	maxRecordBytes      = 128 << 10
	// A full group still accepts tombstones, so they must be too small to serve as storage.
	maxTombstoneBytes = 1 << 10
	timestampLayout   = "2006-01-02T15:04:05.000Z"
)

var collections = []string{"reports", "rewrites", "attempts", "sessions", "maps"}

type syncRecordWrite struct {
	UpdatedAt  string `json:"updatedAt" validate:"required"`
	Deleted    *bool  `json:"deleted" validate:"required"`
	Ciphertext string `json:"ciphertext" validate:"required"`
}

func parseSyncSecret(header string) (storage.SyncSecret, error) {
	secret, err := base64.StdEncoding.DecodeString(header)
	if err != nil || len(secret) != syncSecretByteCount {
		return nil, newInvalidRequestError(syncSecretHeader + " must be 32 bytes in standard base64")
	}
	return secret, nil
}

func validateCollection(collection string) error {
	if !slices.Contains(collections, collection) {
		return newInvalidRequestError("collection must be one of: " + strings.Join(collections, " "))
	}
	return nil
}

func parseCursor(since string) (int64, error) {
	if since == "" {
		return 0, nil
	}
	cursor, err := strconv.ParseInt(since, 10, 64)
	if err != nil || cursor < 0 {
		return 0, newInvalidRequestError("since must be the cursor of a previous page")
	}
	return cursor, nil
}

// decodeSyncRecord accepts id and updatedAt only in the spelling that the server returns. They are
// associated data of the ciphertext, so a respelled value would make the record undecryptable.
func decodeSyncRecord(rawID string, body io.Reader) (storage.SyncRecord, error) {
	id, err := uuid.Parse(rawID)
	if err != nil || id.String() != rawID {
		return storage.SyncRecord{}, newInvalidRequestError("id must be a lowercase UUID")
	}
	write, err := decodeBody[syncRecordWrite](body)
	if err != nil {
		return storage.SyncRecord{}, err
	}
	updatedAt, err := time.Parse(timestampLayout, write.UpdatedAt)
	if err != nil || formatTimestamp(updatedAt) != write.UpdatedAt {
		return storage.SyncRecord{}, newInvalidRequestError("updatedAt must have the form 2027-01-31T09:30:00.000Z")
	}
	ciphertext, err := decodeCiphertext(write.Ciphertext, *write.Deleted)
	if err != nil {
		return storage.SyncRecord{}, err
	}
	return storage.SyncRecord{ID: id, UpdatedAt: updatedAt, Deleted: *write.Deleted, Ciphertext: ciphertext}, nil
}

func decodeCiphertext(encoded string, isTombstone bool) ([]byte, error) {
	ciphertext, err := base64.StdEncoding.DecodeString(encoded)
	switch {
	case err != nil || len(ciphertext) == 0:
		return nil, newInvalidRequestError("ciphertext must be standard base64")
	case isTombstone && len(ciphertext) > maxTombstoneBytes:
		return nil, newTooLargeError("ciphertext of a tombstone", maxTombstoneBytes)
	case len(ciphertext) > maxRecordBytes:
		return nil, newTooLargeError("ciphertext", maxRecordBytes)
	}
	return ciphertext, nil
}

func formatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format(timestampLayout)
}
