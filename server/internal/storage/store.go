// Package storage holds all access to PostgreSQL. It stores tokens and secrets only as hashes.
package storage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/expirable"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"golang.org/x/crypto/blake2b"

	"evensay/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	queryTimeout   = 10 * time.Second
)

// Options selects the database and sets the limits that it enforces.
type Options struct {
	DatabaseURL        string
	MaxConnections     int32
	AIDeviceDailyLimit int32
	AITotalDailyLimit  int32
}

// Store is a connection pool to a migrated database. It is safe for concurrent use.
type Store struct {
	options         Options
	pool            *pgxpool.Pool
	deviceIDCache   *expirable.LRU[string, uuid.UUID]
	deviceIDBatcher *batcher[[]byte, uuid.NullUUID]
	aiCallBatcher   *batcher[uuid.UUID, bool]
}

// Open connects to the database and applies pending migrations.
func Open(ctx context.Context, options Options) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(options.DatabaseURL)
	if err != nil {
		return nil, err
	}
	poolConfig.MaxConns = options.MaxConnections
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	poolConfig.ConnConfig.RuntimeParams["timezone"] = "UTC"

	if err := applyMigrations(poolConfig.ConnConfig); err != nil {
		return nil, err
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, err
	}

	store := &Store{
		options:       options,
		pool:          pool,
		deviceIDCache: expirable.NewLRU[string, uuid.UUID](deviceCacheSize, nil, deviceCacheTTL),
	}
	store.deviceIDBatcher = &batcher[[]byte, uuid.NullUUID]{processBatch: store.findDeviceIDs}
	store.aiCallBatcher = &batcher[uuid.UUID, bool]{processBatch: store.reserveAICalls}
	return store, nil
}

// Close waits for running queries and closes the pool.
func (s *Store) Close() {
	s.pool.Close()
}

// Ping returns an error unless the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.executeStatement(ctx, "SELECT 1")
}

// applyMigrations runs under golang-migrate's advisory lock, so replicas can start together.
func applyMigrations(connectionConfig *pgx.ConnConfig) error {
	database := stdlib.OpenDB(*connectionConfig)
	defer database.Close()

	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func (s *Store) executeStatement(ctx context.Context, sql string, arguments ...any) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	_, err := s.pool.Exec(ctx, sql, arguments...)
	return translateError(err)
}

func queryRows[Row any](
	ctx context.Context, pool *pgxpool.Pool, scanRow pgx.RowToFunc[Row], sql string, arguments ...any,
) ([]Row, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	rows, err := pool.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, translateError(err)
	}
	result, err := pgx.CollectRows(rows, scanRow)
	return result, translateError(err)
}

// hashCredential needs no salt or key stretching, because tokens and secrets are long random values.
func hashCredential(credential []byte) []byte {
	hash := blake2b.Sum256(credential)
	return hash[:]
}
