package ai

import (
	"bytes"
	"encoding/json"
	"fmt"
	"regexp"
	"strings"
)

// maxCompletionTokens includes reasoning tokens, so it is far above the length of any answer.
const maxCompletionTokens = 8192

var markdownFencePattern = regexp.MustCompile("(?s)^```[A-Za-z]*(.*)```$")

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

// completionRequest has no temperature or max_tokens, because reasoning models reject them.
type completionRequest struct {
	Model               string         `json:"model"`
	Messages            []chatMessage  `json:"messages"`
	Store               bool           `json:"store"`
	MaxCompletionTokens int            `json:"max_completion_tokens"`
	ResponseFormat      responseFormat `json:"response_format"`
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

type completionResponse struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
			Refusal string `json:"refusal"`
		} `json:"message"`
	} `json:"choices"`
}

// encodeCompletionRequest sends input as one JSON object, so no user text can pose as part of the prompt.
func encodeCompletionRequest(model string, task task, language string, input any) ([]byte, error) {
	var userMessage bytes.Buffer
	encoder := json.NewEncoder(&userMessage)
	// The model must see "<3" and "&" as the user wrote them in order to quote them.
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(input); err != nil {
		return nil, err
	}

	return json.Marshal(completionRequest{
		Model: model,
		Messages: []chatMessage{
			{Role: "system", Content: task.buildSystemMessage(language)},
			{Role: "user", Content: strings.TrimSpace(userMessage.String())},
		},
		Store:               false,
		MaxCompletionTokens: maxCompletionTokens,
		ResponseFormat: responseFormat{
			Type:       "json_schema",
			JSONSchema: namedSchema{Name: task.name, Strict: true, Schema: task.schema},
		},
	})
}

// extractContent returns the model's answer from the body of a 200 response.
func extractContent(body []byte) (string, error) {
	var response completionResponse
	if json.Unmarshal(body, &response) != nil || len(response.Choices) == 0 {
		return "", fmt.Errorf("%w: the response is not a completion with a choice", ErrInvalidOutput)
	}

	choice := response.Choices[0]
	switch {
	case choice.Message.Refusal != "" || choice.FinishReason == "content_filter":
		return "", ErrRefused
	case choice.FinishReason == "length":
		return "", fmt.Errorf("%w: the output reached the token limit", ErrInvalidOutput)
	case choice.FinishReason != "stop":
		return "", fmt.Errorf("%w: finish_reason is not stop", ErrInvalidOutput)
	}
	return unwrapContent(choice.Message.Content), nil
}

// unwrapContent removes the reasoning block and the Markdown fence that self-hosted models add.
func unwrapContent(content string) string {
	content = strings.TrimSpace(content)
	if strings.HasPrefix(content, "<think>") {
		_, answer, _ := strings.Cut(content, "</think>")
		content = strings.TrimSpace(answer)
	}
	if match := markdownFencePattern.FindStringSubmatch(content); match != nil {
		return match[1]
	}
	return content
}
