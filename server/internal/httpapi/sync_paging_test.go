package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"evensay/server/internal/harness"
)

func getReportPage(t *testing.T, device harness.Client, cursor string) harness.Page {
	t.Helper()
	page, err := device.GetReportPage(t.Context(), cursor)
	require.NoError(t, err)
	return page
}

func TestCursorReturnsOnlyLaterChanges(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	first, second := harness.NewRecord(16), harness.NewRecord(16)
	putReports(t, device, first, second)
	cursor := getReportPage(t, device, "").Cursor

	putReports(t, device, second)
	assert.Equal(t, harness.Page{Records: []harness.Record{}, Cursor: cursor}, getReportPage(t, device, cursor))

	edited := newVersion(first, "2999-01-01T00:00:00.000Z")
	putReports(t, device, edited)
	assert.Equal(t, []harness.Record{edited}, getReportPage(t, device, cursor).Records)
}

func TestPageIsBoundedInRecords(t *testing.T) {
	api := startAPI(t)
	device := api.registerDevice(t)
	require.NoError(t, api.database.ExecuteSQL(t.Context(), `
		SELECT put_sync_record((SELECT secret_hash FROM sync_groups), 'reports', gen_random_uuid(), now(), false, 'x', 1000)
		FROM generate_series(1, 1000)`))

	firstPage := getReportPage(t, device, "")
	secondPage := getReportPage(t, device, firstPage.Cursor)

	assert.Len(t, firstPage.Records, 500)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Records, 500)
	assert.False(t, secondPage.HasMore)
}

func TestPageIsBoundedInBytes(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	for range 9 {
		putReports(t, device, harness.NewRecord(maxRecordBytes))
	}

	firstPage := getReportPage(t, device, "")

	assert.Len(t, firstPage.Records, 8)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, getReportPage(t, device, firstPage.Cursor).Records, 1)
}

func TestPagingReaderSkipsNoRecordOfConcurrentWriters(t *testing.T) {
	const writerCount, recordsPerWriter = 6, 40
	api := startAPI(t)
	device := api.registerDevice(t)
	// A random delay before each commit would reorder commits if the group's lock did not prevent it.
	require.NoError(t, api.database.ExecuteSQL(t.Context(), `
		CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
		AS 'BEGIN PERFORM pg_sleep(random() / 200); RETURN NULL; END';
		CREATE TRIGGER delay_commit AFTER INSERT ON sync_records FOR EACH ROW EXECUTE FUNCTION delay_commit()`))

	var writers errgroup.Group
	for range writerCount {
		writers.Go(func() error {
			for range recordsPerWriter {
				if err := device.PutReport(t.Context(), harness.NewRecord(16)); err != nil {
					return err
				}
			}
			return nil
		})
	}
	writersResult := make(chan error, 1)
	go func() { writersResult <- writers.Wait() }()

	readIDs := map[string]bool{}
	var page harness.Page
	for isLastRead := false; !isLastRead; {
		isLastRead = len(writersResult) > 0
		page = getReportPage(t, device, page.Cursor)
		for _, record := range page.Records {
			readIDs[record.ID] = true
		}
	}

	require.NoError(t, <-writersResult)
	assert.Len(t, readIDs, writerCount*recordsPerWriter)
}

func TestDeleteDuringConcurrentWritesLeavesNoRecord(t *testing.T) {
	api := startAPI(t)
	device := api.registerDevice(t)
	var writers errgroup.Group
	for range 4 {
		writers.Go(func() error {
			for {
				if err := device.PutReport(t.Context(), harness.NewRecord(16)); err != nil {
					return err
				}
			}
		})
	}
	putReports(t, device, harness.NewRecord(16), harness.NewRecord(16))

	require.Equal(t, 204, sendRequest(t, device, "DELETE", "/sync", nil).Status)

	require.ErrorContains(t, writers.Wait(), "sync_group_deleted")
	dump, err := api.database.DumpRows(t.Context())
	require.NoError(t, err)
	assert.NotContains(t, dump, "<ciphertext>")
}
