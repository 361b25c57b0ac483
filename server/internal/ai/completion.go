package ai

import (
	"encoding/json"
	"fmt"
	"regexp"
	"strings"
)

var markdownFencePattern = regexp.MustCompile("(?s)^```[A-Za-z]*(.*)```$")

type completionResponse struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
			Refusal string `json:"refusal"`
		} `json:"message"`
	} `json:"choices"`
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
