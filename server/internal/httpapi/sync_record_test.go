package httpapi

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
	"evensay/server/internal/storage"
)

func putReports(t *testing.T, device harness.Client, records ...harness.Record) {
	t.Helper()
	for _, record := range records {
		require.NoError(t, device.PutReport(t.Context(), record))
	}
}

func pullReports(t *testing.T, device harness.Client) []harness.Record {
	t.Helper()
	records, err := device.PullReports(t.Context())
	require.NoError(t, err)
	return records
}

// newVersion returns record with another ciphertext of the same size.
func newVersion(record harness.Record, updatedAt string) harness.Record {
	return harness.Record{
		ID: record.ID, UpdatedAt: updatedAt, Ciphertext: harness.NewRecord(len(record.Ciphertext)).Ciphertext,
	}
}

// newTombstone returns a tombstone that is older than record.
func newTombstone(record harness.Record) harness.Record {
	return harness.Record{ID: record.ID, UpdatedAt: "1999-01-01T00:00:00.000Z", Deleted: true, Ciphertext: []byte("tag")}
}

func TestConflictResolution(t *testing.T) {
	api := startAPI(t)
	older := newVersion(harness.NewRecord(16), "2027-01-31T09:30:00.000Z")
	newer := newVersion(older, "2027-01-31T09:30:00.001Z")
	tombstone := newTombstone(older)
	newerTombstone := newer
	newerTombstone.Deleted = true

	for name, testCase := range map[string]struct{ first, second, expected harness.Record }{
		"a newer write wins":                   {older, newer, newer},
		"an older write loses":                 {newer, older, newer},
		"a tie keeps the stored record":        {older, newVersion(older, older.UpdatedAt), older},
		"an older tombstone wins":              {older, tombstone, tombstone},
		"a write after a tombstone is ignored": {tombstone, newer, tombstone},
		"a second tombstone is ignored":        {tombstone, newerTombstone, tombstone},
	} {
		t.Run(name, func(t *testing.T) {
			device := api.registerDevice(t)

			putReports(t, device, testCase.first, testCase.second)

			assert.Equal(t, []harness.Record{testCase.expected}, pullReports(t, device))
		})
	}
}

func TestCollectionsAreSeparate(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	id := uuid.NewString()

	for index, collection := range []string{"reports", "rewrites", "attempts", "sessions", "maps"} {
		record := fmt.Sprintf(`{"id":%q,"updatedAt":"2027-01-31T09:30:00.120Z","deleted":false,"ciphertext":"AAA%d"}`, id, index)
		require.Equal(t, 204, sendRequest(t, device, "PUT", "/sync/"+collection+"/"+id, record).Status)

		assert.JSONEq(t, fmt.Sprintf(`{"records":[%s],"cursor":"%d","hasMore":false}`, record, index+1),
			string(sendRequest(t, device, "GET", "/sync/"+collection, nil).Body))
	}
}

func TestInvalidSyncRequestNamesTheField(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	const id = "0b0e7a52-6f0c-4d0a-9c59-3f1d5a7e9b21"
	const recordPath = "/sync/reports/" + id
	newBody := func(field string, value any) object {
		body := object{"updatedAt": "2027-01-31T09:30:00.000Z", "deleted": false, "ciphertext": "AAAA"}
		body[field] = value
		return body
	}

	for _, testCase := range []struct {
		method, path  string
		body          any
		expectedField string
	}{
		{"GET", "/sync/settings", nil, "collection"},
		{"GET", "/sync/reports?since=yesterday", nil, "since"},
		{"GET", "/sync/reports?since=-1", nil, "since"},
		{"PUT", "/sync/settings/" + id, "{}", "collection"},
		{"PUT", "/sync/reports/42", "{}", "id"},
		{"PUT", "/sync/reports/" + strings.ToUpper(id), "{}", "id"},
		{"PUT", recordPath, "{", "body"},
		{"PUT", recordPath, newBody("updatedAt", nil), "updatedAt"},
		{"PUT", recordPath, newBody("updatedAt", "2027-01-31T09:30:00Z"), "updatedAt"},
		{"PUT", recordPath, newBody("updatedAt", "2027-01-31T9:30:00,000Z"), "updatedAt"},
		{"PUT", recordPath, newBody("updatedAt", "2027-01-31T09:30:00.000+01:00"), "updatedAt"},
		{"PUT", recordPath, newBody("deleted", nil), "deleted"},
		{"PUT", recordPath, newBody("deleted", "no"), "deleted"},
		{"PUT", recordPath, newBody("ciphertext", ""), "ciphertext"},
		{"PUT", recordPath, newBody("ciphertext", "\n"), "ciphertext"},
		{"PUT", recordPath, newBody("ciphertext", "-_-_"), "ciphertext"},
		{"PUT", recordPath, newBody("ciphertext", []int{1, 2}), "ciphertext"},
	} {
		response := sendRequest(t, device, testCase.method, testCase.path, testCase.body)

		assert.Regexp(t, "^"+testCase.expectedField+" ", assertError(t, response, 400, "invalid_request"))
	}
}

func TestRecordSizeLimits(t *testing.T) {
	device := startAPI(t).registerDevice(t)

	for isTombstone, maxBytes := range map[bool]int{false: 128 << 10, true: 1 << 10} {
		record := harness.NewRecord(maxBytes + 1)
		record.Deleted = isTombstone
		assertError(t, sendRequest(t, device, "PUT", "/sync/reports/"+record.ID, record), 413, "body_too_large")

		record.Ciphertext = record.Ciphertext[:maxBytes]
		putReports(t, device, record)
	}
}

func TestFullGroupRefusesOnlyWritesThatGrowIt(t *testing.T) {
	api := startAPI(t)
	device := api.registerDevice(t)
	stored, additional := harness.NewRecord(100), harness.NewRecord(50)
	putReports(t, device, stored)
	require.NoError(t, api.database.ExecuteSQL(t.Context(),
		fmt.Sprintf("UPDATE sync_groups SET byte_count = %d", storage.MaxGroupBytes)))

	assertError(t, sendRequest(t, device, "PUT", "/sync/reports/"+additional.ID, additional), 409, "sync_group_full")

	putReports(t, device, newTombstone(harness.NewRecord(1)), newVersion(stored, "2999-01-01T00:00:00.000Z"))
	putReports(t, device, newTombstone(stored), additional)
	assert.Contains(t, pullReports(t, device), additional, "the tombstone frees space")
}
