package httpapi

import (
	"encoding/base64"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
)

func assertGroupIsUnreachable(t *testing.T, device harness.Client, expectedStatus int, expectedCode string) {
	t.Helper()
	record := harness.NewRecord(16)
	assertError(t, sendRequest(t, device, "GET", "/sync", nil), expectedStatus, expectedCode)
	assertError(t, sendRequest(t, device, "GET", "/sync/reports", nil), expectedStatus, expectedCode)
	assertError(t, sendRequest(t, device, "PUT", "/sync/reports/"+record.ID, record), expectedStatus, expectedCode)
}

func TestCreatingAnExistingGroupKeepsItsRecords(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	record := harness.NewRecord(16)
	putReports(t, device, record)

	assert.Equal(t, 201, sendRequest(t, device, "POST", "/sync", nil).Status)
	assert.Equal(t, []harness.Record{record}, pullReports(t, device))
}

func TestUnknownSecretIsNotFoundExceptOnDelete(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	device.SyncSecret = harness.NewSyncSecret()

	assertGroupIsUnreachable(t, device, 404, "sync_group_not_found")
	assert.Equal(t, 204, sendRequest(t, device, "DELETE", "/sync", nil).Status)
}

func TestMalformedSecretIsRefused(t *testing.T) {
	device := startAPI(t).registerDevice(t)

	for _, secret := range []string{"", "not base64", base64.StdEncoding.EncodeToString(make([]byte, 31))} {
		device.SyncSecret = secret
		message := assertError(t, sendRequest(t, device, "DELETE", "/sync", nil), 400, "invalid_request")
		assert.Contains(t, message, "Sync-Secret")
	}
}

func TestDeletedGroupIsGoneForGood(t *testing.T) {
	api := startAPI(t)
	device := api.registerDevice(t)
	putReports(t, device, harness.NewRecord(16))

	assert.Equal(t, 204, sendRequest(t, device, "DELETE", "/sync", nil).Status)
	assert.Equal(t, 204, sendRequest(t, device, "DELETE", "/sync", nil).Status)

	assertError(t, sendRequest(t, device, "POST", "/sync", nil), 410, "sync_group_deleted")
	assertGroupIsUnreachable(t, device, 410, "sync_group_deleted")
	dump, err := api.database.DumpRows(t.Context())
	require.NoError(t, err)
	assert.NotContains(t, dump, "<ciphertext>")
	assert.NotContains(t, dump, "<first_seen_at>")
}

func TestGroupListsEveryDeviceThatReadIt(t *testing.T) {
	api := startAPI(t)
	creator, reader := api.registerDevice(t), api.registerDevice(t)
	reader.SyncSecret = creator.SyncSecret
	pullReports(t, reader)

	var group syncGroupResponse
	require.NoError(t, json.Unmarshal(sendRequest(t, creator, "GET", "/sync", nil).Body, &group))

	require.Len(t, group.Devices, 2)
	assert.True(t, group.Devices[0].IsCurrent)
	assert.False(t, group.Devices[1].IsCurrent)
	assert.GreaterOrEqual(t, group.Devices[0].LastSeenAt, group.Devices[1].FirstSeenAt)
}

func TestGroupCannotReadWriteOrDeleteAnother(t *testing.T) {
	api := startAPI(t)
	owner, outsider := api.registerDevice(t), api.registerDevice(t)
	record := harness.NewRecord(16)
	putReports(t, owner, record)

	assert.Empty(t, pullReports(t, outsider))

	putReports(t, outsider, newVersion(record, "2999-01-01T00:00:00.000Z"), newTombstone(record))
	assert.Equal(t, []harness.Record{record}, pullReports(t, owner))

	assert.Equal(t, 204, sendRequest(t, outsider, "DELETE", "/sync", nil).Status)
	assert.Equal(t, []harness.Record{record}, pullReports(t, owner))
}
