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
	UpdatedAt  string           `json:"updatedAt" validate:"required"`
	Deleted    *bool            `json:"deleted" validate:"required"`
	Ciphertext base64Ciphertext `json:"ciphertext" validate:"required"`
}

// base64Ciphertext decodes only from a string, whereas a plain []byte also accepts a JSON array.
type base64Ciphertext []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (c *base64Ciphertext) UnmarshalText(text []byte) error {
	ciphertext, err := base64.StdEncoding.AppendDecode(nil, text)
	if err != nil || len(ciphertext) == 0 {
		return newInvalidRequestError("ciphertext must be standard base64 of at least one byte")
	}
	*c = ciphertext
	return nil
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
	if err := validateCiphertextSize(len(write.Ciphertext), *write.Deleted); err != nil {
		return storage.SyncRecord{}, err
	}
	return storage.SyncRecord{ID: id, UpdatedAt: updatedAt, Deleted: *write.Deleted, Ciphertext: write.Ciphertext}, nil
}

func validateCiphertextSize(byteCount int, isTombstone bool) error {
	switch {
	case isTombstone && byteCount > maxTombstoneBytes:
		return newTooLargeError("ciphertext of a tombstone", maxTombstoneBytes)
	case byteCount > maxRecordBytes:
		return newTooLargeError("ciphertext", maxRecordBytes)
	}
	return nil
}

func formatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format(timestampLayout)
}
