package storage

import (
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
)

const (
	testDeviceDailyLimit = 5
	testTotalDailyLimit  = 12
)

func openTestStore(t *testing.T) (*Store, harness.Database) {
	t.Parallel()
	database := harness.CreateTestDatabase(t)
	store, err := Open(t.Context(), Options{
		DatabaseURL: database.URL, MaxConnections: 4,
		AIDeviceDailyLimit: testDeviceDailyLimit, AITotalDailyLimit: testTotalDailyLimit,
	})
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store, database
}

func TestConcurrentReservationsGetTheirOwnResults(t *testing.T) {
	store, _ := openTestStore(t)
	callCounts := []int{40, 1, 40}
	allowedCounts := make([]atomic.Int32, len(callCounts))

	var callers sync.WaitGroup
	for index, callCount := range callCounts {
		deviceID := uuid.New()
		for range callCount {
			callers.Go(func() {
				if err := store.ReserveAICall(t.Context(), deviceID); err != nil {
					assert.ErrorIs(t, err, ErrDailyLimitReached)
					return
				}
				allowedCounts[index].Add(1)
			})
		}
	}
	callers.Wait()

	for index, callCount := range callCounts {
		assert.EqualValues(t, min(callCount, testDeviceDailyLimit), allowedCounts[index].Load())
	}
}

func TestTokenLookupKeepsTheOrderOfItsBatch(t *testing.T) {
	store, _ := openTestStore(t)
	tokenHashes := [][]byte{hashCredential([]byte("unknown"))}
	expectedIDs := []uuid.NullUUID{{}}
	for range 3 {
		token, err := store.RegisterDevice(t.Context())
		require.NoError(t, err)
		deviceID, err := store.AuthenticateDevice(t.Context(), token)
		require.NoError(t, err)
		tokenHashes = slices.Insert(tokenHashes, 0, hashCredential([]byte(token)))
		expectedIDs = slices.Insert(expectedIDs, 0, uuid.NullUUID{UUID: deviceID, Valid: true})
	}

	deviceIDs, err := store.findDeviceIDs(t.Context(), slices.Repeat(tokenHashes, 2))

	require.NoError(t, err)
	assert.Equal(t, slices.Repeat(expectedIDs, 2), deviceIDs)
}

func TestWriteDoesNotScanTheOtherRecordsOfItsGroup(t *testing.T) {
	store, _ := openTestStore(t)
	ctx, secret := t.Context(), SyncSecret("secret")
	require.NoError(t, store.CreateSyncGroup(ctx, secret, uuid.New()))
	transaction, err := store.pool.Begin(ctx)
	require.NoError(t, err)
	defer func() { assert.NoError(t, transaction.Rollback(ctx)) }()

	_, err = transaction.Exec(ctx, `
		SELECT put_sync_record($1, 'maps', gen_random_uuid(), now(), false, 'x', 1000) FROM generate_series(1, 100)`,
		hashCredential(secret))

	require.NoError(t, err)
	var scannedRowCount int
	require.NoError(t, transaction.QueryRow(ctx, `
		SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'sync_records'`,
	).Scan(&scannedRowCount))
	assert.Zero(t, scannedRowCount)
}

func TestPurgeDeletesOnlyGroupsUnusedFor24Months(t *testing.T) {
	store, database := openTestStore(t)
	ctx, deviceID := t.Context(), uuid.New()
	record := SyncRecord{ID: uuid.New(), UpdatedAt: time.Now(), Ciphertext: []byte("sealed")}
	createGroups := func(age string, secrets ...string) {
		for _, secret := range secrets {
			require.NoError(t, store.CreateSyncGroup(ctx, SyncSecret(secret), deviceID))
		}
		require.NoError(t, database.ExecuteSQL(ctx, "UPDATE sync_groups SET last_used_on = last_used_on - interval '"+age+"'"))
	}
	createGroups("2 months", "unused", "read", "written")
	createGroups("23 months", "recent")
	require.NoError(t, store.PutSyncRecord(ctx, SyncSecret("written"), "maps", record))
	_, err := store.ListSyncRecords(ctx, SyncSecret("read"), deviceID, "maps", 0)
	require.NoError(t, err)

	result, err := store.PurgeExpiredData(ctx)

	require.NoError(t, err)
	assert.EqualValues(t, 1, result.GroupCount)
	for secret, expectedError := range map[string]error{
		"unused": ErrSyncGroupDeleted, "read": nil, "written": nil, "recent": nil,
	} {
		assert.ErrorIs(t, store.CreateSyncGroup(ctx, SyncSecret(secret), deviceID), expectedError, secret)
	}
}

func TestPurgeDeletesOnlyIdleTokens(t *testing.T) {
	store, database := openTestStore(t)
	ctx := t.Context()
	idleToken, err := store.RegisterDevice(ctx)
	require.NoError(t, err)
	activeToken, err := store.RegisterDevice(ctx)
	require.NoError(t, err)
	require.NoError(t, database.ExecuteSQL(ctx, "UPDATE devices SET last_seen_on = current_date - interval '25 months'"))
	_, err = store.AuthenticateDevice(ctx, activeToken)
	require.NoError(t, err)

	result, err := store.PurgeExpiredData(ctx)

	require.NoError(t, err)
	assert.EqualValues(t, 1, result.DeviceCount)
	_, err = store.AuthenticateDevice(ctx, idleToken)
	assert.ErrorIs(t, err, ErrUnknownToken)
}

func TestPurgeKeepsOnlyTheCurrentDayOfDeviceUsage(t *testing.T) {
	store, database := openTestStore(t)
	ctx, pastDeviceID, currentDeviceID := t.Context(), uuid.New(), uuid.New()
	require.NoError(t, store.ReserveAICall(ctx, pastDeviceID))
	require.NoError(t, database.ExecuteSQL(ctx, "UPDATE daily_device_usage SET day = day - 1"))
	require.NoError(t, store.ReserveAICall(ctx, currentDeviceID))

	_, err := store.PurgeExpiredData(ctx)

	require.NoError(t, err)
	dump, err := database.DumpRows(ctx)
	require.NoError(t, err)
	assert.NotContains(t, dump, pastDeviceID.String())
	assert.Contains(t, dump, currentDeviceID.String())
}
