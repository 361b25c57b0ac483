package ai

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
)

const privateText = "my private words"

var sampleRequest = AnalyseRequest{Text: harness.SampleChat, Language: "en"}

// startProvider answers with each handler in turn, and repeats the last one.
func startProvider(t *testing.T, handlers ...http.HandlerFunc) (*Client, *atomic.Int32) {
	callCount := new(atomic.Int32)
	provider := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		handlers[min(int(callCount.Add(1)), len(handlers))-1](w, r)
	}))
	t.Cleanup(provider.Close)
	return NewClient(Options{
		BaseURL: provider.URL + "/v1/", APIKey: "test-key", Model: "test-model", Timeout: time.Minute,
	}), callCount
}

func respondWithRetryDelay(status int, milliseconds, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("retry-after-ms", milliseconds)
		harness.RespondWith(status, body)(w, r)
	}
}

func TestWrappedContentIsAccepted(t *testing.T) {
	for name, content := range map[string]string{
		"think block":           "<think>Maybe {\"score\": 1}?</think>\n" + harness.SampleOutput,
		"fence":                 "```\n" + harness.SampleOutput + "\n```",
		"fence with a language": "```json\n" + harness.SampleOutput + "\n```\n",
		"think block and fence": " <think>\n</think>\n```JSON\r\n" + harness.SampleOutput + "```",
	} {
		t.Run(name, func(t *testing.T) {
			client, _ := startProvider(t, harness.RespondWith(http.StatusOK, harness.FormatCompletion(content)))

			analysis, err := client.Analyse(t.Context(), sampleRequest)

			require.NoError(t, err)
			assert.Equal(t, 62, analysis.Score)
		})
	}
}

func TestFailuresThatAreNotRetried(t *testing.T) {
	finishWith := func(reason string) string {
		return strings.Replace(harness.FormatCompletion(harness.SampleOutput), `"stop"`, reason, 1)
	}
	for name, testCase := range map[string]struct {
		status        int
		body          string
		expectedError error
	}{
		"no choices":          {200, `{"choices":[]}`, ErrInvalidOutput},
		"null content":        {200, `{"choices":[{"finish_reason":"stop","message":{"content":null}}]}`, ErrInvalidOutput},
		"refusal":             {200, `{"choices":[{"finish_reason":"stop","message":{"refusal":"` + privateText + `"}}]}`, ErrRefused},
		"content filter":      {200, finishWith(`"content_filter"`), ErrRefused},
		"token limit":         {200, finishWith(`"length"`), ErrInvalidOutput},
		"other finish reason": {200, finishWith(`"` + privateText + `"`), ErrInvalidOutput},
		"null finish reason":  {200, finishWith(`null`), ErrInvalidOutput},
		"HTML body":           {200, "<html>" + privateText, ErrInvalidOutput},
		"prose content":       {200, harness.FormatCompletion(privateText), ErrInvalidOutput},
		"unclosed think":      {200, harness.FormatCompletion("<think>" + harness.SampleOutput), ErrInvalidOutput},
		"oversized body":      {200, strings.Repeat(" ", maxResponseBytes) + finishWith(`"stop"`), ErrInvalidOutput},
		"400, integer code":   {400, `{"error":{"code":400,"message":"` + privateText + `"}}`, ErrUnavailable},
		"401, plain text":     {401, privateText, ErrUnavailable},
		"403, plain text":     {403, privateText, ErrUnavailable},
		"404, string code":    {404, `{"error":{"code":"model_not_found"}}`, ErrUnavailable},
		"429, quota code":     {429, `{"error":{"code":"insufficient_quota"}}`, ErrUnavailable},
		"429, quota type":     {429, `{"error":{"type":"insufficient_quota","code":429}}`, ErrUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			client, callCount := startProvider(t, harness.RespondWith(testCase.status, testCase.body))

			_, err := client.Analyse(t.Context(), sampleRequest)

			require.ErrorIs(t, err, testCase.expectedError)
			assert.NotContains(t, err.Error(), privateText)
			assert.EqualValues(t, 1, callCount.Load())
		})
	}
}

func TestTransientFailureIsRetried(t *testing.T) {
	for _, status := range []int{429, 500, 503} {
		failure := respondWithRetryDelay(status, "1", `{"error":{"code":429}}`)
		client, callCount := startProvider(t, failure, harness.RespondWithSample())

		_, err := client.Analyse(t.Context(), sampleRequest)

		require.NoError(t, err, "status %d", status)
		assert.EqualValues(t, 2, callCount.Load())
	}
}

func TestRetryHappensOnlyOnce(t *testing.T) {
	client, callCount := startProvider(t, respondWithRetryDelay(503, "1", ""))

	_, err := client.Analyse(t.Context(), sampleRequest)

	require.ErrorIs(t, err, ErrUnavailable)
	assert.EqualValues(t, 2, callCount.Load())
}

func TestRetryDelayPastTheDeadlineFailsWithoutWaiting(t *testing.T) {
	client, callCount := startProvider(t, respondWithRetryDelay(429, "120000", ""))

	_, err := client.Analyse(t.Context(), sampleRequest)

	require.ErrorIs(t, err, ErrUnavailable)
	assert.EqualValues(t, 1, callCount.Load())
}

func TestParseRetryDelay(t *testing.T) {
	assert.Equal(t, 250*time.Millisecond, parseRetryDelay(http.Header{"Retry-After-Ms": {"250"}, "Retry-After": {"9"}}))
	assert.Equal(t, 9*time.Second, parseRetryDelay(http.Header{"Retry-After-Ms": {"soon"}, "Retry-After": {"9"}}))
	assert.Equal(t, defaultRetryDelay, parseRetryDelay(http.Header{}))

	retryDate := time.Now().Add(time.Hour).UTC().Format(http.TimeFormat)
	assert.InDelta(t, 60, parseRetryDelay(http.Header{"Retry-After": {retryDate}}).Minutes(), 5)
}

func TestHangingProviderTimesOut(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"before the header": harness.WaitForDisconnect,
		"during the body": func(w http.ResponseWriter, r *http.Request) {
			assert.NoError(t, http.NewResponseController(w).Flush())
			<-r.Context().Done()
		},
	} {
		t.Run(name, func(t *testing.T) {
			client, _ := startProvider(t, handler)
			client.options.Timeout = 100 * time.Millisecond

			_, err := client.Analyse(t.Context(), sampleRequest)

			assert.ErrorIs(t, err, ErrTimeout)
		})
	}
}

func TestCancellationStopsTheRetry(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	client, callCount := startProvider(t, func(w http.ResponseWriter, r *http.Request) {
		respondWithRetryDelay(503, "30000", "")(w, r)
		time.AfterFunc(50*time.Millisecond, cancel)
	})

	_, err := client.Analyse(ctx, sampleRequest)

	require.ErrorIs(t, err, context.Canceled)
	assert.EqualValues(t, 1, callCount.Load())
}

func TestRedirectIsNotFollowed(t *testing.T) {
	redirect := http.RedirectHandler("/elsewhere", http.StatusTemporaryRedirect).ServeHTTP
	client, callCount := startProvider(t, redirect, harness.RespondWithSample())

	_, err := client.Analyse(t.Context(), sampleRequest)

	require.ErrorIs(t, err, ErrUnavailable)
	assert.EqualValues(t, 1, callCount.Load())
}

func TestMalformedHTTPIsNotQuotedInTheError(t *testing.T) {
	client, _ := startProvider(t, func(w http.ResponseWriter, _ *http.Request) {
		connection, _, err := http.NewResponseController(w).Hijack()
		if assert.NoError(t, err) {
			defer connection.Close()
			_, err = io.WriteString(connection, "HTTP/1.1 200 OK\r\n"+privateText+"\r\n\r\n")
			assert.NoError(t, err)
		}
	})

	_, err := client.Analyse(t.Context(), sampleRequest)

	require.ErrorIs(t, err, ErrUnavailable)
	assert.NotContains(t, err.Error(), privateText)
}
