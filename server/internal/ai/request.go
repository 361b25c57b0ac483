package ai

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
)

const (
	// maxCompletionTokens includes reasoning tokens, so it is far above the length of any answer.
	maxCompletionTokens = 8192
	// requestSuffix closes the messages array and the request object.
	requestSuffix = "]}"
)

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

// completionRequest has no temperature or max_tokens, because reasoning models reject them.
type completionRequest struct {
	Model               string         `json:"model"`
	Store               bool           `json:"store"`
	MaxCompletionTokens int            `json:"max_completion_tokens"`
	ResponseFormat      responseFormat `json:"response_format"`
	// Messages must be the last field, so that an encoded request ends with requestSuffix.
	Messages []chatMessage `json:"messages"`
}

type responseFormat struct {
	Type       string      `json:"type"`
	JSONSchema namedSchema `json:"json_schema"`
}

type namedSchema struct {
	Name   string     `json:"name"`
	Strict bool       `json:"strict"`
	Schema jsonSchema `json:"schema"`
}

type requestKind struct {
	taskName string
	language string
}

// requestEncoder holds each kind of request, encoded up to its user message. The prompt is most of
// a request, so encoding it on every call would delay a burst of calls.
type requestEncoder struct {
	prefixes map[requestKind][]byte
}

func newRequestEncoder(model string) requestEncoder {
	prefixes := map[requestKind][]byte{}
	for _, task := range tasks {
		for language := range languageNames {
			request, err := json.Marshal(completionRequest{
				Model:               model,
				Store:               false,
				MaxCompletionTokens: maxCompletionTokens,
				ResponseFormat: responseFormat{
					Type:       "json_schema",
					JSONSchema: namedSchema{Name: task.name, Strict: true, Schema: task.schema},
				},
				Messages: []chatMessage{{Role: "system", Content: task.buildSystemMessage(language)}},
			})
			if err != nil {
				panic(fmt.Sprintf("encode the schema of task %q: %v", task.name, err))
			}
			prefixes[requestKind{task.name, language}] = append(bytes.TrimSuffix(request, []byte(requestSuffix)), ',')
		}
	}
	return requestEncoder{prefixes}
}

// encodeRequest sends input as one JSON object, so no user text can pose as part of the prompt.
func (e requestEncoder) encodeRequest(task task, language string, input any) ([]byte, error) {
	prefix, isSupported := e.prefixes[requestKind{task.name, language}]
	if !isSupported {
		return nil, errors.New("language is not supported")
	}

	var content strings.Builder
	encoder := json.NewEncoder(&content)
	// The model must see "<3" and "&" as the user wrote them in order to quote them.
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(input); err != nil {
		return nil, err
	}
	userMessage, err := json.Marshal(chatMessage{Role: "user", Content: strings.TrimSpace(content.String())})
	if err != nil {
		return nil, err
	}
	return slices.Concat(prefix, userMessage, []byte(requestSuffix)), nil
}
