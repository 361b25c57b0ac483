// Package harness holds what the tests and the benchmarks share: throwaway databases, a server
// process, an API client and provider responses. The server does not import it.
package harness

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/config"
)

// Database is an empty database on the PostgreSQL server that DATABASE_URL names.
type Database struct {
	URL            string
	Name           string
	maintenanceURL string
}

// CreateDatabase creates a database with a random name. The caller must drop it.
func CreateDatabase(ctx context.Context) (Database, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), config.DefaultDatabaseURL))
	if err != nil {
		return Database{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	database := Database{Name: "evensay_test_" + strings.ToLower(rand.Text())}
	serverURL.Path = "/" + database.Name
	database.URL = serverURL.String()
	serverURL.Path = "/postgres"
	database.maintenanceURL = serverURL.String()

	if err := executeSQL(ctx, database.maintenanceURL, "CREATE DATABASE "+database.Name); err != nil {
		return Database{}, fmt.Errorf("create a database on the PostgreSQL server in DATABASE_URL: %w", err)
	}
	return database, nil
}

// CreateTestDatabase creates a database that is dropped when the test ends.
func CreateTestDatabase(t *testing.T) Database {
	t.Helper()
	database, err := CreateDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background())) })
	return database
}

// Drop removes the database.
func (d Database) Drop(ctx context.Context) error {
	return executeSQL(ctx, d.maintenanceURL, "DROP DATABASE "+d.Name+" WITH (FORCE)")
}

// ExecuteSQL runs sql in the database.
func (d Database) ExecuteSQL(ctx context.Context, sql string) error {
	return executeSQL(ctx, d.URL, sql)
}

// BeginOutage terminates this database's connections and refuses new ones. Other databases keep working.
func (d Database) BeginOutage(ctx context.Context) error {
	if err := executeSQL(ctx, d.maintenanceURL, "ALTER DATABASE "+d.Name+" ALLOW_CONNECTIONS false"); err != nil {
		return err
	}
	return executeSQL(ctx, d.maintenanceURL,
		"SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '"+d.Name+"'")
}

// EndOutage accepts connections again.
func (d Database) EndOutage(ctx context.Context) error {
	return executeSQL(ctx, d.maintenanceURL, "ALTER DATABASE "+d.Name+" ALLOW_CONNECTIONS true")
}

// DumpRows returns every row of every table as XML, with bytea values in base64.
func (d Database) DumpRows(ctx context.Context) (string, error) {
	connection, err := pgx.Connect(ctx, d.URL)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)

	var dump string
	err = connection.QueryRow(ctx, "SELECT schema_to_xml('public', true, false, '')::text").Scan(&dump)
	return dump, err
}

func executeSQL(ctx context.Context, databaseURL, sql string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, sql)
	return err
}
