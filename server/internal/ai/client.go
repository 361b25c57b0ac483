// Package ai holds the prompts, the Chat Completions client and the validation of model output.
//
// No error from this package contains text from a request or from the provider, so errors can be logged.
package ai

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"
)

// The errors that a call can wrap, besides context.Canceled.
var (
	ErrRefused       = errors.New("the model declined to answer")
	ErrUnavailable   = errors.New("the AI provider is unavailable")
	ErrTimeout       = errors.New("the AI provider did not answer in time")
	ErrInvalidOutput = errors.New("the model's output is unusable")
)

const maxIdleConnections = 1024

// Options selects an OpenAI-compatible provider.
type Options struct {
	BaseURL string
	APIKey  string
	Model   string
	// Timeout bounds a whole call, including its retry.
	Timeout time.Duration
}

// Client makes the four AI calls. It is safe for concurrent use.
type Client struct {
	options        Options
	completionsURL string
	requestEncoder requestEncoder
	httpClient     *http.Client
}

// NewClient returns a client for the provider in options.
func NewClient(options Options) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns = maxIdleConnections
	transport.MaxIdleConnsPerHost = maxIdleConnections

	return &Client{
		options:        options,
		completionsURL: strings.TrimRight(options.BaseURL, "/") + "/chat/completions",
		requestEncoder: newRequestEncoder(options.Model),
		httpClient: &http.Client{
			Transport: transport,
			// Following a redirect would send the user's text to a host that they did not consent to.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// Analyse assesses a conversation.
func (c *Client) Analyse(ctx context.Context, request AnalyseRequest) (Analysis, error) {
	content, err := c.requestCompletion(ctx, analysisTask, request.Language, request)
	if err != nil {
		return Analysis{}, err
	}
	return parseAnalysis(content, request.Text)
}

// Rewrite scores a draft and writes two respectful alternatives.
func (c *Client) Rewrite(ctx context.Context, request RewriteRequest) (Rewrite, error) {
	content, err := c.requestCompletion(ctx, rewriteTask, request.Language, request)
	if err != nil {
		return Rewrite{}, err
	}
	return parseRewrite(content)
}

// Reflect comments on the ratings and notes of a family map snapshot.
func (c *Client) Reflect(ctx context.Context, request ReflectRequest) (Reflection, error) {
	content, err := c.requestCompletion(ctx, reflectionTask, request.Language, request)
	if err != nil {
		return Reflection{}, err
	}
	return parseReflection(content)
}

// Reply answers one turn of a voice conversation.
func (c *Client) Reply(ctx context.Context, request VoiceRequest) (VoiceReply, error) {
	content, err := c.requestCompletion(ctx, voiceReplyTask, request.Language, request)
	if err != nil {
		return VoiceReply{}, err
	}
	return parseVoiceReply(content)
}
