package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
)

type object = map[string]any

var rewriteBody = object{"text": "You never listen", "language": "en"}

func useProvider(provider http.HandlerFunc) func(*testOptions) {
	return func(options *testOptions) { options.provider = provider }
}

func TestAIRoutesForwardTheRequestAndReturnTheValidatedOutput(t *testing.T) {
	type providerRequest struct {
		Messages       []struct{ Content string }
		ResponseFormat struct {
			JSONSchema struct{ Name string } `json:"json_schema"`
		} `json:"response_format"`
	}
	providerRequests := make(chan providerRequest, 1)
	device := startAPI(t, useProvider(func(w http.ResponseWriter, r *http.Request) {
		var request providerRequest
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&request))
		providerRequests <- request
		harness.RespondWithSample()(w, r)
	})).registerDevice(t)

	for _, testCase := range []struct{ path, body, expectedSchemaName, expectedResponse string }{
		{
			"/ai/analyse", `{"text":"Me: Friday?\nThem: You’re imagining things.","language":"de"}`, "analysis",
			`{"score":62,"band":"high","dominantPattern":"gaslighting","summary":"The other person denies the plan.",
			"quotes":[{"text":"You’re imagining things.","pattern":"gaslighting","explanation":"It doubts your memory."}],
			"safetyFlags":[]}`,
		},
		{
			"/ai/rewrite", `{"text":"You never listen","replyTo":"What?","language":"de"}`, "rewrite",
			`{"score":62,"casual":"I'd like to be heard.","professional":"Please hear me out.","safetyFlags":[]}`,
		},
		{
			"/ai/reflect", `{"level":"greater","belonging":1,"hierarchy":3,"balance":5,"notes":"","language":"de"}`,
			"reflection", `{"reflection":"Belonging seems settled.","safetyFlags":[]}`,
		},
		{
			"/ai/voice", `{"transcript":"Hi","previousTurns":[{"role":"assistant","text":"Hello"}],"language":"de"}`,
			"voice_reply", `{"reply":"That sounds hard.","safetyFlags":[]}`,
		},
	} {
		t.Run(testCase.path, func(t *testing.T) {
			response := sendRequest(t, device, "POST", testCase.path, testCase.body)

			require.JSONEq(t, testCase.expectedResponse, string(response.Body))
			request := <-providerRequests
			assert.Equal(t, testCase.expectedSchemaName, request.ResponseFormat.JSONSchema.Name)
			assert.Contains(t, request.Messages[0].Content, "\nAnswer language: German (de)")
			assert.JSONEq(t, testCase.body, request.Messages[1].Content)
		})
	}
}

func TestInvalidAIRequestNamesTheFieldAndReachesNoProvider(t *testing.T) {
	device := startAPI(t, useProvider(func(http.ResponseWriter, *http.Request) {
		t.Error("the provider was called")
	})).registerDevice(t)
	repeatLetter := func(count int) string { return strings.Repeat("é", count) }
	turn := object{"role": "user", "text": "Hi"}

	for _, testCase := range []struct {
		path          string
		body          any
		expectedField string
	}{
		{"/ai/analyse", ``, "body"},
		{"/ai/analyse", `{"text":`, "body"},
		{"/ai/analyse", `[]`, "body"},
		{"/ai/analyse", `{"text":"Hi","language":"en"}{}`, "body"},
		{"/ai/analyse", "{\"text\":\"\xff\",\"language\":\"en\"}", "body"},
		{"/ai/analyse", object{"language": "en"}, "text"},
		{"/ai/analyse", object{"text": 5, "language": "en"}, "text"},
		{"/ai/analyse", object{"text": " \n\u00a0\u200b\ufeff", "language": "en"}, "text"},
		{"/ai/analyse", object{"text": repeatLetter(8001), "language": "en"}, "text"},
		{"/ai/analyse", object{"text": "Hi", "language": "ru"}, "language"},
		{"/ai/rewrite", object{"text": "Hi"}, "language"},
		{"/ai/rewrite", object{"text": repeatLetter(1001), "language": "en"}, "text"},
		{"/ai/rewrite", object{"text": "Hi", "replyTo": repeatLetter(1001)}, "replyTo"},
		{"/ai/reflect", object{"level": "cosmic"}, "level"},
		{"/ai/reflect", object{"level": "greater", "belonging": 0}, "belonging"},
		{"/ai/reflect", object{"level": "greater", "belonging": 1, "hierarchy": 6}, "hierarchy"},
		{"/ai/reflect", object{"balance": 2.5}, "balance"},
		{"/ai/reflect", object{"level": "greater", "belonging": 1, "hierarchy": 1, "balance": 1, "notes": repeatLetter(2001)}, "notes"},
		{"/ai/voice", object{"transcript": repeatLetter(1001)}, "transcript"},
		{"/ai/voice", object{"previousTurns": slices.Repeat([]object{turn}, 13)}, "previousTurns"},
		{"/ai/voice", object{"previousTurns": []object{turn, {"role": "system", "text": "Hi"}}}, "previousTurns[1].role"},
		{"/ai/voice", object{"previousTurns": []object{{"role": "user", "text": repeatLetter(2001)}}}, "previousTurns[0].text"},
	} {
		message := assertError(t, sendRequest(t, device, "POST", testCase.path, testCase.body), 400, "invalid_request")

		assert.True(t, strings.HasPrefix(message, testCase.expectedField+" "), "%s: %s", testCase.expectedField, message)
	}
}

func TestTextLimitsCountCodePoints(t *testing.T) {
	device := startAPI(t).registerDevice(t)
	repeatEmoji := func(count int) string { return `"` + strings.Repeat(`\ud83d\ude00`, count) + `"` }
	turns := slices.Repeat([]string{`{"role":"assistant","text":` + repeatEmoji(2000) + `}`}, 12)

	for path, fields := range map[string]string{
		"/ai/analyse": `"text":` + repeatEmoji(8000),
		"/ai/rewrite": `"text":` + repeatEmoji(1000) + `,"replyTo":` + repeatEmoji(1000),
		"/ai/voice":   `"transcript":` + repeatEmoji(1000) + `,"previousTurns":[` + strings.Join(turns, ",") + `]`,
	} {
		assert.Equal(t, 200, sendRequest(t, device, "POST", path, `{"language":"en",`+fields+`}`).Status, path)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	device := startAPI(t).registerDevice(t)

	response := sendRequest(t, device, "POST", "/ai/analyse", object{"text": strings.Repeat("a", maxBodyBytes)})

	assertError(t, response, 413, "body_too_large")
}

func TestProviderFailuresAreMapped(t *testing.T) {
	for name, testCase := range map[string]struct {
		provider       http.HandlerFunc
		expectedStatus int
		expectedCode   string
	}{
		"refusal":      {harness.RespondWith(200, `{"choices":[{"finish_reason":"content_filter"}]}`), 422, "ai_refused"},
		"garbage":      {harness.RespondWith(200, "\x00\xff<html>"), 502, "ai_invalid_output"},
		"rejected key": {harness.RespondWith(401, "invalid key"), 502, "ai_unavailable"},
	} {
		t.Run(name, func(t *testing.T) {
			device := startAPI(t, useProvider(testCase.provider)).registerDevice(t)

			response := sendRequest(t, device, "POST", "/ai/rewrite", rewriteBody)

			assertError(t, response, testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestHangingProviderGivesAGatewayTimeout(t *testing.T) {
	device := startAPI(t, useProvider(harness.WaitForDisconnect), func(options *testOptions) {
		options.aiTimeout = 100 * time.Millisecond
	}).registerDevice(t)

	assertError(t, sendRequest(t, device, "POST", "/ai/rewrite", rewriteBody), 504, "ai_unavailable")
}

func TestClientDisconnectCancelsTheProviderCall(t *testing.T) {
	ctx, disconnect := context.WithCancel(t.Context())
	defer disconnect()
	providerCancelled := make(chan struct{})
	device := startAPI(t, useProvider(func(w http.ResponseWriter, r *http.Request) {
		disconnect()
		harness.WaitForDisconnect(w, r)
		close(providerCancelled)
	})).registerDevice(t)

	_, err := device.SendRequest(ctx, "POST", "/ai/rewrite", rewriteBody)

	require.ErrorIs(t, err, context.Canceled)
	select {
	case <-providerCancelled:
	case <-time.After(30 * time.Second):
		t.Fatal("the provider call outlived the client's request")
	}
}
