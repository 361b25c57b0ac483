package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func setRequiredVariables(t *testing.T) {
	t.Setenv("AI_BASE_URL", "http://127.0.0.1:11434/v1")
	t.Setenv("AI_MODEL", "test-model")
}

func TestLoadSplitsListsOnCommasAndSpaces(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("CORS_ALLOWED_ORIGINS", "http://localhost:*, https://app.example,")
	t.Setenv("TRUSTED_PROXY_CIDRS", "")

	config, err := Load()

	require.NoError(t, err)
	assert.Equal(t, List{"http://localhost:*", "https://app.example"}, config.CORSAllowedOrigins)
	assert.Empty(t, config.TrustedProxyCIDRs)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"AI_BASE_URL":              "localhost/v1",
		"AI_MODEL":                 "",
		"DATABASE_URL":             "",
		"TRUSTED_PROXY_CIDRS":      "10.0.0.1",
		"AI_RATE_LIMIT_PER_MINUTE": "0",
		"AI_TOTAL_DAILY_LIMIT":     "many",
	} {
		t.Run(name, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv(name, value)

			_, err := Load()

			assert.ErrorContains(t, err, name)
		})
	}
}
