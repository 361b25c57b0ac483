package harness

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
)

// Client calls the API as one device. Copy it to change a field for some requests.
type Client struct {
	HTTPClient *http.Client
	BaseURL    string
	Token      string
	SyncSecret string
	Header     map[string]string
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Record is a sync record as the API sends it. A PUT ignores the id in the body.
type Record struct {
	ID         string `json:"id"`
	UpdatedAt  string `json:"updatedAt"`
	Deleted    bool   `json:"deleted"`
	Ciphertext []byte `json:"ciphertext"`
}

// Page is a response of GET /sync/{collection}.
type Page struct {
	Records []Record `json:"records"`
	Cursor  string   `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}

// NewRecord returns a record with a random id and byteCount bytes of random ciphertext.
func NewRecord(byteCount int) Record {
	return Record{
		ID:         uuid.NewString(),
		UpdatedAt:  time.Now().UTC().Format("2006-01-02T15:04:05.000Z"),
		Ciphertext: generateRandomBytes(byteCount),
	}
}

// NewSyncSecret returns a random value for the Sync-Secret header.
func NewSyncSecret() string {
	return base64.StdEncoding.EncodeToString(generateRandomBytes(32))
}

func generateRandomBytes(byteCount int) []byte {
	randomBytes := make([]byte, byteCount)
	rand.Read(randomBytes)
	return randomBytes
}

// SendRequest sends a string body as it is, and any other body as JSON.
func (c Client) SendRequest(ctx context.Context, method, path string, body any) (Response, error) {
	content, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	if c.SyncSecret != "" {
		request.Header.Set("Sync-Secret", c.SyncSecret)
	}
	for name, value := range c.Header {
		request.Header.Set(name, value)
	}

	response, err := c.HTTPClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()

	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case string:
		return []byte(body), nil
	default:
		return json.Marshal(body)
	}
}

// SendExpecting returns the response body, or an error unless the status is expectedStatus.
func (c Client) SendExpecting(ctx context.Context, expectedStatus int, method, path string, body any) ([]byte, error) {
	response, err := c.SendRequest(ctx, method, path, body)
	if err == nil && response.Status != expectedStatus {
		err = fmt.Errorf("%s %s: status %d, expected %d: %s", method, path, response.Status, expectedStatus, response.Body)
	}
	return response.Body, err
}

// RegisterDevice returns a copy of the client that holds the token of a new device.
func (c Client) RegisterDevice(ctx context.Context) (Client, error) {
	body, err := c.SendExpecting(ctx, http.StatusCreated, http.MethodPost, "/devices", nil)
	if err != nil {
		return c, err
	}
	var registration struct{ Token string }
	err = json.Unmarshal(body, &registration)
	c.Token = registration.Token
	return c, err
}

// RegisterWithGroup returns a copy of the client for a new device with a new sync group.
func (c Client) RegisterWithGroup(ctx context.Context) (Client, error) {
	device, err := c.RegisterDevice(ctx)
	if err != nil {
		return c, err
	}
	device.SyncSecret = NewSyncSecret()
	_, err = device.SendExpecting(ctx, http.StatusCreated, http.MethodPost, "/sync", nil)
	return device, err
}

// PutReport writes record to the reports collection.
func (c Client) PutReport(ctx context.Context, record Record) error {
	_, err := c.SendExpecting(ctx, http.StatusNoContent, http.MethodPut, "/sync/reports/"+record.ID, record)
	return err
}

// GetReportPage reads one page of the reports collection.
func (c Client) GetReportPage(ctx context.Context, cursor string) (Page, error) {
	var page Page
	body, err := c.SendExpecting(ctx, http.StatusOK, http.MethodGet, "/sync/reports?since="+cursor, nil)
	if err == nil {
		err = json.Unmarshal(body, &page)
	}
	return page, err
}

// PullReports reads every page of the reports collection.
func (c Client) PullReports(ctx context.Context) ([]Record, error) {
	var records []Record
	for page := (Page{HasMore: true}); page.HasMore; {
		var err error
		if page, err = c.GetReportPage(ctx, page.Cursor); err != nil {
			return nil, err
		}
		records = append(records, page.Records...)
	}
	return records, nil
}
