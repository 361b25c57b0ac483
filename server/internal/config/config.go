// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/kelseyhightower/envconfig"
)

// DefaultDatabaseURL applies when DATABASE_URL is unset.
const DefaultDatabaseURL = "postgres://postgres@localhost:5432/evensay?sslmode=disable"

// Config is documented in docs/configuration.md.
type Config struct {
	HTTPAddress            string `envconfig:"HTTP_ADDRESS" default:":8080" validate:"required"`
	DatabaseURL            string `envconfig:"DATABASE_URL" validate:"required"`
	DatabaseMaxConnections int32  `envconfig:"DATABASE_MAX_CONNECTIONS" default:"16" validate:"min=1"`

	AIBaseURL string `envconfig:"AI_BASE_URL" validate:"required,http_url"`
	AIAPIKey  string `envconfig:"AI_API_KEY"`
	AIModel   string `envconfig:"AI_MODEL" validate:"required"`

	CORSAllowedOrigins List `envconfig:"CORS_ALLOWED_ORIGINS"`
	TrustedProxyCIDRs  List `envconfig:"TRUSTED_PROXY_CIDRS" validate:"dive,cidr"`

	RegistrationRateLimit int   `envconfig:"REGISTRATION_RATE_LIMIT_PER_MINUTE" default:"10" validate:"min=1"`
	AIRateLimit           int   `envconfig:"AI_RATE_LIMIT_PER_MINUTE" default:"20" validate:"min=1"`
	SyncRateLimit         int   `envconfig:"SYNC_RATE_LIMIT_PER_MINUTE" default:"3000" validate:"min=1"`
	AIDeviceDailyLimit    int32 `envconfig:"AI_DEVICE_DAILY_LIMIT" default:"300" validate:"min=1"`
	AITotalDailyLimit     int32 `envconfig:"AI_TOTAL_DAILY_LIMIT" default:"10000" validate:"min=1"`
}

// List is a comma-separated value that may have spaces around its items.
type List []string

// Decode implements envconfig.Decoder.
func (l *List) Decode(value string) error {
	*l = strings.Fields(strings.ReplaceAll(value, ",", " "))
	return nil
}

// Load reads and validates the settings. Its error names each invalid variable.
func Load() (Config, error) {
	config := Config{DatabaseURL: DefaultDatabaseURL}
	if err := envconfig.Process("", &config); err != nil {
		return Config{}, err
	}

	configValidator := validator.New()
	configValidator.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("envconfig") })
	err := configValidator.Struct(config)
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		var violations []string
		for _, fieldError := range fieldErrors {
			rule := strings.TrimSpace(fieldError.Tag() + " " + fieldError.Param())
			violations = append(violations, fmt.Sprintf("%s (%s)", fieldError.Field(), rule))
		}
		return Config{}, fmt.Errorf("invalid environment variables: %s", strings.Join(violations, ", "))
	}
	return config, err
}
