package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/ai"
	"evensay/server/internal/config"
	"evensay/server/internal/harness"
	"evensay/server/internal/storage"
)

const generousLimit = 100_000

var (
	loadContract = sync.OnceValues(func() (*openapi3.T, error) {
		return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	})
	loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
		contract, err := loadContract()
		if err != nil {
			return nil, err
		}
		return legacy.NewRouter(contract)
	})
)

type testOptions struct {
	config.Config
	provider  http.HandlerFunc
	aiTimeout time.Duration
}

// testAPI is the router on its own database and provider.
type testAPI struct {
	anonymous harness.Client
	database  harness.Database
}

// startAPI runs the calling test in parallel, and checks each of its requests against openapi.yaml.
func startAPI(t *testing.T, overrides ...func(*testOptions)) testAPI {
	t.Parallel()
	options := testOptions{
		Config: config.Config{
			RegistrationRateLimit: generousLimit, AIRateLimit: generousLimit, SyncRateLimit: generousLimit,
			AIDeviceDailyLimit: generousLimit, AITotalDailyLimit: generousLimit,
		},
		provider:  harness.RespondWithSample(),
		aiTimeout: time.Minute,
	}
	for _, override := range overrides {
		override(&options)
	}

	database := harness.CreateTestDatabase(t)
	store, err := storage.Open(t.Context(), storage.Options{
		DatabaseURL: database.URL, MaxConnections: 4,
		AIDeviceDailyLimit: options.AIDeviceDailyLimit, AITotalDailyLimit: options.AITotalDailyLimit,
	})
	require.NoError(t, err)
	t.Cleanup(store.Close)

	provider := httptest.NewServer(options.provider)
	t.Cleanup(provider.Close)
	aiClient := ai.NewClient(ai.Options{BaseURL: provider.URL, Timeout: options.aiTimeout})
	server := httptest.NewServer(NewRouter(options.Config, store, aiClient, slog.New(slog.DiscardHandler)))
	t.Cleanup(server.Close)

	contractRouter, err := loadContractRouter()
	require.NoError(t, err)
	httpClient := &http.Client{Transport: contractTransport{contractRouter, server.Client().Transport}}
	return testAPI{anonymous: harness.Client{HTTPClient: httpClient, BaseURL: server.URL}, database: database}
}

// contractTransport fails a response that openapi.yaml does not describe, and a success for a request
// that openapi.yaml forbids.
type contractTransport struct {
	router routers.Router
	next   http.RoundTripper
}

func (c contractTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	route, pathParameters, err := c.router.FindRoute(request)
	if err != nil {
		// Preflights and unknown routes are outside the contract.
		return c.next.RoundTrip(request)
	}
	options := &openapi3filter.Options{
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, IncludeResponseStatus: true,
	}
	input := &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParameters, Route: route, Options: options,
	}
	requestError := openapi3filter.ValidateRequest(request.Context(), input)

	response, err := c.next.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	body, err := io.ReadAll(response.Body)
	response.Body.Close()
	if err != nil {
		return nil, err
	}
	if response.StatusCode < http.StatusBadRequest && requestError != nil {
		return nil, requestError
	}
	if err := openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: input, Status: response.StatusCode, Header: response.Header,
		Body: io.NopCloser(bytes.NewReader(body)), Options: options,
	}); err != nil {
		return nil, err
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, nil
}

// registerDevice returns a new device that has its own sync group.
func (a testAPI) registerDevice(t *testing.T) harness.Client {
	t.Helper()
	device, err := a.anonymous.RegisterWithGroup(t.Context())
	require.NoError(t, err)
	return device
}

func sendRequest(t *testing.T, client harness.Client, method, path string, body any) harness.Response {
	t.Helper()
	response, err := client.SendRequest(t.Context(), method, path, body)
	require.NoError(t, err)
	return response
}

// assertError returns the error's message.
func assertError(t *testing.T, response harness.Response, expectedStatus int, expectedCode string) string {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, string(response.Body))
	var body apiError
	require.NoError(t, json.Unmarshal(response.Body, &body))
	assert.Equal(t, expectedCode, body.Code)
	return body.Message
}
