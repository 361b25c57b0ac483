package main

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
)

func TestConnectionLossUnderLoadLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	database := harness.CreateTestDatabase(t)

	checkOutageUnderLoad(t, database.URL, database.BeginOutage, database.EndOutage)
}

// writeLog collects the outcomes of concurrent writers.
type writeLog struct {
	mutex           sync.Mutex
	acknowledgedIDs []string
	countByStatus   map[int]int
}

func (l *writeLog) addOutcome(id string, status int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.countByStatus[status]++
	if status == http.StatusNoContent {
		l.acknowledgedIDs = append(l.acknowledgedIDs, id)
	}
}

func (l *writeLog) getCount(status int) int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.countByStatus[status]
}

func (l *writeLog) waitForMore(t *testing.T, status, additionalCount int) {
	expectedCount := l.getCount(status) + additionalCount
	require.Eventually(t, func() bool { return l.getCount(status) >= expectedCount },
		time.Minute, 10*time.Millisecond, "expected %d responses with status %d", expectedCount, status)
}

// checkOutageUnderLoad writes before, during and after an outage, without restarting the server.
func checkOutageUnderLoad(t *testing.T, databaseURL string, beginOutage, endOutage func(context.Context) error) {
	const writerCount = 8
	_, device := startServer(t, databaseURL, harness.RespondWithSample())
	log := writeLog{countByStatus: map[int]int{}}

	var writers sync.WaitGroup
	defer writers.Wait()
	loadContext, stopLoad := context.WithCancel(t.Context())
	defer stopLoad()
	for range writerCount {
		writers.Go(func() {
			for loadContext.Err() == nil {
				record := harness.NewRecord(1024)
				response, err := device.SendRequest(t.Context(), "PUT", "/sync/reports/"+record.ID, record)
				if !assert.NoError(t, err) || !assert.Contains(t, []int{204, 503}, response.Status) {
					return
				}
				log.addOutcome(record.ID, response.Status)
			}
		})
	}

	log.waitForMore(t, http.StatusNoContent, 100)
	require.NoError(t, beginOutage(t.Context()))
	log.waitForMore(t, http.StatusServiceUnavailable, 20)
	require.NoError(t, endOutage(t.Context()))
	log.waitForMore(t, http.StatusNoContent, 100)
	stopLoad()
	writers.Wait()

	records, err := device.PullReports(t.Context())
	require.NoError(t, err)
	var storedIDs []string
	for _, record := range records {
		storedIDs = append(storedIDs, record.ID)
	}
	assert.Subset(t, storedIDs, log.acknowledgedIDs)
	t.Logf("responses by status: %v, stored records: %d", log.countByStatus, len(storedIDs))
}
