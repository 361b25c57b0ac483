package ai

import (
	"bytes"
	"context"
	"crypto/tls"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"
)

const (
	maxResponseBytes  = 1 << 20
	defaultRetryDelay = 500 * time.Millisecond
)

type providerResponse struct {
	status int
	header http.Header
	body   []byte
}

// requestCompletion returns the model's unvalidated answer. It retries a transient failure once.
func (c *Client) requestCompletion(ctx context.Context, task task, language string, input any) (string, error) {
	body, err := c.requestEncoder.encodeRequest(task, language, input)
	if err != nil {
		return "", fmt.Errorf("encode the %s request: %w", task.name, err)
	}

	deadline := time.Now().Add(c.options.Timeout)
	ctx, cancel := context.WithDeadlineCause(ctx, deadline, ErrTimeout)
	defer cancel()

	response, err := c.postCompletion(ctx, body)
	if err == nil && response.isRetryable() {
		if delay := parseRetryDelay(response.header); delay < time.Until(deadline) {
			select {
			case <-time.After(delay):
				response, err = c.postCompletion(ctx, body)
			case <-ctx.Done():
				err = ctx.Err()
			}
		}
	}

	switch {
	case err != nil && ctx.Err() != nil:
		return "", context.Cause(ctx)
	case err != nil:
		return "", fmt.Errorf("%w: %s", ErrUnavailable, describeTransportError(err))
	case response.isBillingFailure():
		return "", fmt.Errorf("%w: the account has insufficient quota", ErrUnavailable)
	case response.status != http.StatusOK:
		return "", fmt.Errorf("%w: status %d", ErrUnavailable, response.status)
	}
	return extractContent(response.body)
}

func (c *Client) postCompletion(ctx context.Context, body []byte) (providerResponse, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.completionsURL, bytes.NewReader(body))
	if err != nil {
		return providerResponse{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.options.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.options.APIKey)
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		return providerResponse{}, err
	}
	defer response.Body.Close()

	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return providerResponse{status: response.StatusCode, header: response.Header, body: responseBody}, err
}

func (r providerResponse) isRetryable() bool {
	switch r.status {
	case http.StatusTooManyRequests:
		return !r.isBillingFailure()
	case http.StatusInternalServerError, http.StatusServiceUnavailable:
		return true
	default:
		return false
	}
}

func (r providerResponse) isBillingFailure() bool {
	var body struct {
		Error struct {
			Type any `json:"type"`
			// Code is a string on OpenAI, and an integer on llama.cpp and vLLM.
			Code any `json:"code"`
		} `json:"error"`
	}
	if r.status != http.StatusTooManyRequests || json.Unmarshal(r.body, &body) != nil {
		return false
	}
	return body.Error.Type == "insufficient_quota" || body.Error.Code == "insufficient_quota"
}

func parseRetryDelay(header http.Header) time.Duration {
	if delay, err := time.ParseDuration(header.Get("Retry-After-Ms") + "ms"); err == nil {
		return delay
	}
	if delay, err := time.ParseDuration(header.Get("Retry-After") + "s"); err == nil {
		return delay
	}
	if retryTime, err := http.ParseTime(header.Get("Retry-After")); err == nil {
		return time.Until(retryTime)
	}
	return defaultRetryDelay
}

// describeTransportError keeps only network and certificate errors. The others of net/http can quote
// a malformed response, which can echo the user's text.
func describeTransportError(err error) string {
	if networkError, ok := errors.AsType[*net.OpError](err); ok {
		return networkError.Error()
	}
	if certificateError, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return certificateError.Error()
	}
	return "the response is incomplete or not valid HTTP"
}
