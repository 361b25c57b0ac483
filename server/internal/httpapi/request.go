package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"reflect"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"

	"evensay/server/internal/ai"
)

var (
	bodyValidator = newBodyValidator()
	// A buffer can be reused because decoding copies every value out of it.
	bodyBufferPool = sync.Pool{New: func() any { return new(bytes.Buffer) }}
)

func newBodyValidator() *validator.Validate {
	bodyValidator := validator.New(validator.WithRequiredStructEnabled())
	bodyValidator.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	if err := errors.Join(
		bodyValidator.RegisterValidation("notblank", func(level validator.FieldLevel) bool {
			return !ai.IsBlank(level.Field().String())
		}),
		bodyValidator.RegisterValidation("language", func(level validator.FieldLevel) bool {
			return ai.IsSupportedLanguage(level.Field().String())
		}),
	); err != nil {
		panic(err)
	}
	return bodyValidator
}

// decodeBody reads one JSON object and checks its validate tags. Errors name the field, never its value.
func decodeBody[Body any](reader io.Reader) (Body, error) {
	var body Body
	buffer := bodyBufferPool.Get().(*bytes.Buffer)
	defer bodyBufferPool.Put(buffer)
	buffer.Reset()

	_, err := buffer.ReadFrom(reader)
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return body, newTooLargeError("body", sizeError.Limit)
	}
	if err != nil {
		// A 400 would tell the app that the record is refused for good, although a retry can succeed.
		return body, errBodyInterrupted
	}
	if !utf8.Valid(buffer.Bytes()) {
		return body, newInvalidRequestError("body must be UTF-8")
	}

	if err := json.Unmarshal(buffer.Bytes(), &body); err != nil {
		if fieldError, ok := errors.AsType[*apiError](err); ok {
			return body, fieldError
		}
		if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
			return body, newInvalidRequestError(typeError.Field + " has the wrong type")
		}
		return body, newInvalidRequestError("body must be one JSON object")
	}

	err = bodyValidator.Struct(body)
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		_, fieldPath, _ := strings.Cut(fieldErrors[0].Namespace(), ".")
		return body, newInvalidRequestError(fieldPath + " " + describeRule(fieldErrors[0]))
	}
	return body, err
}

func describeRule(fieldError validator.FieldError) string {
	switch fieldError.Tag() {
	case "required":
		return "is required"
	case "notblank":
		return "must not be blank"
	case "language":
		return "must be a supported language code"
	case "oneof":
		return "must be one of: " + fieldError.Param()
	case "gte":
		return "must be at least " + fieldError.Param()
	case "lte":
		return "must be at most " + fieldError.Param()
	case "max":
		return "must have a length of at most " + fieldError.Param()
	default:
		return "is invalid"
	}
}
