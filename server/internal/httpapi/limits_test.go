package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
)

// The contract requires Retry-After on every 429, so contractTransport checks it in all these tests.

func registerFromAddress(t *testing.T, client harness.Client, forwardedAddress string) harness.Response {
	client.Header = map[string]string{"X-Forwarded-For": forwardedAddress}
	return sendRequest(t, client, "POST", "/devices", nil)
}

func TestRegistrationLimitIgnoresAnUntrustedForwardedAddress(t *testing.T) {
	api := startAPI(t, func(options *testOptions) { options.RegistrationRateLimit = 1 })

	assert.Equal(t, 201, registerFromAddress(t, api.anonymous, "203.0.113.1").Status)
	assertError(t, registerFromAddress(t, api.anonymous, "203.0.113.2"), 429, "rate_limited")
}

func TestRegistrationLimitIsPerClientBehindATrustedProxy(t *testing.T) {
	api := startAPI(t, func(options *testOptions) {
		options.RegistrationRateLimit = 1
		options.TrustedProxyCIDRs = []string{"127.0.0.0/8"}
	})

	assert.Equal(t, 201, registerFromAddress(t, api.anonymous, "203.0.113.1").Status)
	assert.Equal(t, 201, registerFromAddress(t, api.anonymous, "203.0.113.2").Status)
	assertError(t, registerFromAddress(t, api.anonymous, "203.0.113.1"), 429, "rate_limited")
}

func TestAIRateLimitIsPerDeviceAcrossRoutes(t *testing.T) {
	api := startAPI(t, func(options *testOptions) { options.AIRateLimit = 1 })
	device := api.registerDevice(t)

	assert.Equal(t, 200, sendRequest(t, device, "POST", "/ai/analyse", rewriteBody).Status)
	assertError(t, sendRequest(t, device, "POST", "/ai/rewrite", rewriteBody), 429, "rate_limited")
	assert.Equal(t, 200, sendRequest(t, api.registerDevice(t), "POST", "/ai/rewrite", rewriteBody).Status)
}

func TestSyncRateLimitIsPerDevice(t *testing.T) {
	api := startAPI(t, func(options *testOptions) { options.SyncRateLimit = 2 })
	device := api.registerDevice(t)

	assert.Equal(t, 200, sendRequest(t, device, "GET", "/sync", nil).Status)
	assertError(t, sendRequest(t, device, "GET", "/sync", nil), 429, "rate_limited")
	assert.Equal(t, 200, sendRequest(t, api.registerDevice(t), "GET", "/sync", nil).Status)
}

func TestDeviceDailyLimitCountsOnlyValidRequests(t *testing.T) {
	api := startAPI(t, func(options *testOptions) { options.AIDeviceDailyLimit = 1 })
	device := api.registerDevice(t)

	assert.Equal(t, 400, sendRequest(t, device, "POST", "/ai/rewrite", "{}").Status)
	assert.Equal(t, 200, sendRequest(t, device, "POST", "/ai/rewrite", rewriteBody).Status)
	assertError(t, sendRequest(t, device, "POST", "/ai/rewrite", rewriteBody), 429, "daily_limit_reached")
	assert.Equal(t, 200, sendRequest(t, api.registerDevice(t), "POST", "/ai/rewrite", rewriteBody).Status)
}

func TestTotalDailyLimitCoversAllDevicesAndResetsTheNextDay(t *testing.T) {
	api := startAPI(t, func(options *testOptions) { options.AITotalDailyLimit = 1 })
	firstDevice, secondDevice := api.registerDevice(t), api.registerDevice(t)

	assert.Equal(t, 200, sendRequest(t, firstDevice, "POST", "/ai/rewrite", rewriteBody).Status)
	assertError(t, sendRequest(t, secondDevice, "POST", "/ai/rewrite", rewriteBody), 429, "daily_limit_reached")

	require.NoError(t, api.database.ExecuteSQL(t.Context(), "UPDATE daily_total_usage SET day = day - 1"))
	assert.Equal(t, 200, sendRequest(t, secondDevice, "POST", "/ai/rewrite", rewriteBody).Status)
}

func TestDeviceCreatesAtMostFiveGroupsADay(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	for range 4 {
		device.SyncSecret = harness.NewSyncSecret()
		require.Equal(t, 201, sendRequest(t, device, "POST", "/sync", nil).Status)
	}
	assert.Equal(t, 201, sendRequest(t, device, "POST", "/sync", nil).Status, "a retry is not counted")

	device.SyncSecret = harness.NewSyncSecret()
	assertError(t, sendRequest(t, device, "POST", "/sync", nil), 429, "daily_limit_reached")
	assertError(t, sendRequest(t, device, "GET", "/sync", nil), 404, "sync_group_not_found")
}

func TestDailyLimitsResetAtMidnightUTC(t *testing.T) {
	assert.Equal(t, 90, countSecondsUntilNextUTCDay(time.Date(2027, 1, 31, 23, 58, 30, 0, time.UTC)))
}
