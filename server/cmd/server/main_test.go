package main

import (
	"context"
	"encoding/base64"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"evensay/server/internal/harness"
)

// runMainVariable makes the test binary act as the server, so the race detector covers the server too.
const runMainVariable = "EVENSAY_TEST_RUN_MAIN"

const rewriteBody = `{"text":"You never listen","language":"en"}`

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func newServerOptions(t *testing.T, databaseURL string, provider http.HandlerFunc) harness.ServerOptions {
	providerServer := httptest.NewServer(provider)
	t.Cleanup(providerServer.Close)
	return harness.ServerOptions{
		BinaryPath:  os.Args[0],
		LogPath:     filepath.Join(t.TempDir(), "server.log"),
		DatabaseURL: databaseURL,
		ProviderURL: providerServer.URL,
		Environment: []string{runMainVariable + "=1", "DATABASE_MAX_CONNECTIONS=4"},
	}
}

// startServer also returns a device with a sync group. The process is killed when the test ends.
func startServer(t *testing.T, databaseURL string, provider http.HandlerFunc) (*harness.Server, harness.Client) {
	server, err := harness.StartServer(t.Context(), newServerOptions(t, databaseURL, provider))
	require.NoError(t, err)
	device, err := server.Client.RegisterWithGroup(t.Context())
	require.NoError(t, err)
	return server, device
}

func TestUnusableDatabaseIsReportedInOneLine(t *testing.T) {
	t.Parallel()
	database, err := harness.CreateDatabase(t.Context())
	require.NoError(t, err)
	require.NoError(t, database.Drop(t.Context()))
	command := exec.CommandContext(t.Context(), os.Args[0])
	command.Env = append(os.Environ(),
		runMainVariable+"=1", "DATABASE_URL="+database.URL, "AI_BASE_URL=http://127.0.0.1", "AI_MODEL=test-model")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Regexp(t, `\A.*DATABASE_URL.*does not exist.*\n\z`, string(output))
}

func TestPurgeRunsAtStart(t *testing.T) {
	t.Parallel()
	database := harness.CreateTestDatabase(t)
	firstServer, _ := startServer(t, database.URL, harness.RespondWithSample())
	require.NoError(t, firstServer.Terminate())
	require.NoError(t, database.ExecuteSQL(t.Context(), "UPDATE sync_groups SET last_used_on = '2000-01-01'"))

	secondServer, _ := startServer(t, database.URL, harness.RespondWithSample())

	_, err := secondServer.WaitForLog(regexp.MustCompile(`"purge finished","group_count":1,`))
	assert.NoError(t, err)
}

func TestSIGTERMLetsCallsInFlightFinish(t *testing.T) {
	t.Parallel()
	callStarted := make(chan struct{})
	providerGate, releaseProvider := context.WithCancel(t.Context())
	defer releaseProvider()
	server, device := startServer(t, harness.CreateTestDatabase(t).URL, func(w http.ResponseWriter, r *http.Request) {
		close(callStarted)
		<-providerGate.Done()
		harness.RespondWithSample()(w, r)
	})

	var operations errgroup.Group
	operations.Go(func() error {
		_, err := device.SendExpecting(t.Context(), 200, "POST", "/ai/rewrite", rewriteBody)
		return err
	})
	<-callStarted
	operations.Go(server.Terminate)
	_, err := server.WaitForLog(regexp.MustCompile("shutting down"))
	require.NoError(t, err)
	releaseProvider()

	assert.NoError(t, operations.Wait())
}

// startReplicas starts two servers at the same time on an empty database, so that both try to migrate.
// It returns one device's client for each of them.
func startReplicas(t *testing.T, environment ...string) (harness.Client, harness.Client) {
	database := harness.CreateTestDatabase(t)
	var replicas [2]*harness.Server
	var starts errgroup.Group
	for index := range replicas {
		options := newServerOptions(t, database.URL, harness.RespondWithSample())
		options.Environment = append(options.Environment, environment...)
		starts.Go(func() (err error) {
			replicas[index], err = harness.StartServer(t.Context(), options)
			return err
		})
	}
	require.NoError(t, starts.Wait())

	firstClient, err := replicas[0].Client.RegisterWithGroup(t.Context())
	require.NoError(t, err)
	secondClient := firstClient
	secondClient.BaseURL = replicas[1].Client.BaseURL
	return firstClient, secondClient
}

func TestReplicasShareTokensAndRecords(t *testing.T) {
	t.Parallel()
	firstClient, secondClient := startReplicas(t)
	record := harness.NewRecord(16)

	require.NoError(t, secondClient.PutReport(t.Context(), record))
	records, err := firstClient.PullReports(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []harness.Record{record}, records)
}

func TestReplicasShareTheDailyLimit(t *testing.T) {
	t.Parallel()
	firstClient, secondClient := startReplicas(t, "AI_TOTAL_DAILY_LIMIT=7")

	var successCount atomic.Int32
	var callers sync.WaitGroup
	for range 15 {
		for _, client := range []harness.Client{firstClient, secondClient} {
			callers.Go(func() {
				response, err := client.SendRequest(t.Context(), "POST", "/ai/rewrite", rewriteBody)
				assert.NoError(t, err)
				assert.Contains(t, []int{200, 429}, response.Status)
				if response.Status == 200 {
					successCount.Add(1)
				}
			})
		}
	}
	callers.Wait()

	assert.EqualValues(t, 7, successCount.Load())
}

func TestNoUserTextOrCredentialReachesTheLogOrTheDatabase(t *testing.T) {
	t.Parallel()
	const marker = "PRIVATE-MARKER"
	var callCount atomic.Int32
	database := harness.CreateTestDatabase(t)
	// The provider cycles through a success and three failures that echo the request.
	server, device := startServer(t, database.URL, func(w http.ResponseWriter, r *http.Request) {
		echo, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		[]http.HandlerFunc{
			harness.RespondWithSample(),
			harness.RespondWith(400, string(echo)),
			harness.RespondWith(200, string(echo)),
			harness.RespondWith(200, harness.FormatCompletion(marker)),
		}[callCount.Add(1)%4](w, r)
	})
	const body = `{"text":"` + marker + `","replyTo":"` + marker + `","notes":"` + marker + `","transcript":"` + marker +
		`","level":"greater","belonging":1,"hierarchy":1,"balance":1,"language":"en"}`

	for _, path := range []string{"/ai/analyse", "/ai/rewrite", "/ai/reflect", "/ai/voice", "/" + marker, "/sync/" + marker} {
		for _, content := range []string{body, body, body, body, marker} {
			_, err := device.SendRequest(t.Context(), "POST", path+"?q="+marker, content)
			require.NoError(t, err)
		}
	}
	require.NoError(t, server.Terminate())

	log, err := server.ReadLog()
	require.NoError(t, err)
	dump, err := database.DumpRows(t.Context())
	require.NoError(t, err)
	require.Contains(t, log, "request failed")
	require.Contains(t, dump, "<ai_call_count>16<")
	encodedToken := base64.StdEncoding.EncodeToString([]byte(device.Token))
	for _, privateValue := range []string{marker, device.Token, encodedToken, device.SyncSecret, "test-key"} {
		assert.NotContains(t, log, privateValue)
		assert.NotContains(t, dump, privateValue)
	}
}
