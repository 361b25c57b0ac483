package httpapi

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/config"
)

func listContractRoutes(t *testing.T) []string {
	contract, err := loadContract()
	require.NoError(t, err)
	var routes []string
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			routes = append(routes, method+" "+path)
		}
	}
	return routes
}

func TestRouterServesExactlyTheRoutesOfTheContract(t *testing.T) {
	var routes []string
	router := NewRouter(config.Config{}, nil, nil, nil).(chi.Routes)

	require.NoError(t, chi.Walk(router, func(method, path string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		routes = append(routes, method+" "+path)
		return nil
	}))

	assert.ElementsMatch(t, listContractRoutes(t), routes)
}

func TestAllRoutesButTwoNeedAKnownToken(t *testing.T) {
	client := startAPI(t).registerDevice(t)
	pathReplacer := strings.NewReplacer("{collection}", "reports", "{id}", uuid.NewString())

	for _, route := range listContractRoutes(t) {
		if route == "GET /healthz" || route == "POST /devices" {
			continue
		}
		method, path, _ := strings.Cut(pathReplacer.Replace(route), " ")
		for _, authorization := range []string{"", "Bearer", "Bearer unknown", "Basic " + client.Token} {
			client.Header = map[string]string{"Authorization": authorization}
			assertError(t, sendRequest(t, client, method, path, "{}"), 401, "unauthorized")
		}
	}
}

func TestUnknownRoutesGetAJSONError(t *testing.T) {
	api := startAPI(t)

	assertError(t, sendRequest(t, api.anonymous, "GET", "/missing", nil), 404, "not_found")
	assertError(t, sendRequest(t, api.anonymous, "GET", "/devices", nil), 404, "not_found")
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	api := startAPI(t)

	require.NoError(t, api.database.BeginOutage(t.Context()))
	assertError(t, sendRequest(t, api.anonymous, "GET", "/healthz", nil), 503, "unavailable")

	require.NoError(t, api.database.EndOutage(t.Context()))
	assert.Equal(t, 200, sendRequest(t, api.anonymous, "GET", "/healthz", nil).Status)
}

func TestDatabaseOutageIsNotReportedAsAnUnknownToken(t *testing.T) {
	api := startAPI(t)
	device, err := api.anonymous.RegisterDevice(t.Context())
	require.NoError(t, err)
	require.NoError(t, api.database.BeginOutage(t.Context()))

	assertError(t, sendRequest(t, device, "POST", "/ai/rewrite", rewriteBody), 503, "unavailable")
}

func TestCORSAllowsOnlyTheConfiguredOrigins(t *testing.T) {
	client := startAPI(t, func(options *testOptions) {
		options.CORSAllowedOrigins = []string{"http://localhost:*"}
	}).anonymous
	client.Header = map[string]string{
		"Origin":                         "http://localhost:8081",
		"Access-Control-Request-Method":  "DELETE",
		"Access-Control-Request-Headers": "authorization,content-type,sync-secret",
	}

	preflight := sendRequest(t, client, "OPTIONS", "/sync", nil)
	assert.Equal(t, "http://localhost:8081", preflight.Header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Retry-After", sendRequest(t, client, "GET", "/sync", nil).Header.Get("Access-Control-Expose-Headers"))

	client.Header["Origin"] = "https://other.example"
	assert.Empty(t, sendRequest(t, client, "OPTIONS", "/sync", nil).Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSIsOffByDefault(t *testing.T) {
	client := startAPI(t).anonymous
	client.Header = map[string]string{"Origin": "https://other.example"}

	assert.Empty(t, sendRequest(t, client, "GET", "/healthz", nil).Header.Get("Access-Control-Allow-Origin"))
}

func TestPanicGivesAnErrorResponseAndItsValueIsNotLogged(t *testing.T) {
	var log bytes.Buffer
	router := chi.NewRouter()
	router.Use((&api{logger: slog.New(slog.NewTextHandler(&log, nil))}).recoverPanics)
	router.Get("/", func(http.ResponseWriter, *http.Request) { panic("private words") })
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), "GET", "/", nil))

	assert.Equal(t, 500, recorder.Code)
	assert.JSONEq(t, `{"code":"internal","message":"an unexpected error occurred"}`, recorder.Body.String())
	assert.Contains(t, log.String(), "router_test.go")
	assert.NotContains(t, log.String(), "private words")
}
