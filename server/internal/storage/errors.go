package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// The errors that callers are expected to handle.
var (
	ErrUnavailable       = errors.New("the database is unavailable")
	ErrUnknownToken      = errors.New("the bearer token is missing or unknown")
	ErrDailyLimitReached = errors.New("the daily limit is reached")
	ErrSyncGroupNotFound = errors.New("no sync group has this secret")
	ErrSyncGroupDeleted  = errors.New("the sync group was deleted")
	ErrSyncGroupFull     = errors.New("the sync group is full")
)

// errorsBySQLState lists the codes that the functions in the migrations raise.
var errorsBySQLState = map[string]error{
	"ES404": ErrSyncGroupNotFound,
	"ES409": ErrSyncGroupFull,
	"ES410": ErrSyncGroupDeleted,
	"ES429": ErrDailyLimitReached,
}

func translateError(err error) error {
	if err == nil || errors.Is(err, context.Canceled) {
		return err
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && errorsBySQLState[serverError.Code] != nil {
		return errorsBySQLState[serverError.Code]
	}
	if isOutage(err) {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return err
}

func isOutage(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			pgerrcode.IsOperatorIntervention(serverError.Code)
	}
	// net.Error also matches context.DeadlineExceeded.
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
