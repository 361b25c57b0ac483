package httpapi

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/ai"
)

func TestInterruptedUploadCanBeRetried(t *testing.T) {
	_, err := decodeBody[syncRecordWrite](iotest.ErrReader(io.ErrUnexpectedEOF))

	assert.Equal(t, http.StatusServiceUnavailable, mapError(err).status)
}

// checkDecoding requires that content is either refused with a 400, or decoded to a value that the
// contract allows.
func checkDecoding[Body any](t *testing.T, schemaName, content string) {
	body, err := decodeBody[Body](strings.NewReader(content))
	if err != nil {
		require.Equal(t, http.StatusBadRequest, mapError(err).status)
		return
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(t, err)
	var value any
	require.NoError(t, json.Unmarshal(encodedBody, &value))
	contract, err := loadContract()
	require.NoError(t, err)
	require.NoError(t, contract.Components.Schemas[schemaName].Value.VisitJSON(value))
}

func FuzzDecodeAIRequest(f *testing.F) {
	f.Add(`{"text":"Hi \ud83d","replyTo":"é","language":"en"}`)
	f.Add(`{"level":"greater","belonging":1,"hierarchy":3,"balance":5,"notes":"","language":"pl"}`)
	f.Add(`{"transcript":"Hi","previousTurns":[{"role":"user","text":"Hello"}],"language":"pt"}`)

	f.Fuzz(func(t *testing.T, content string) {
		checkDecoding[ai.AnalyseRequest](t, "AnalyseRequest", content)
		checkDecoding[ai.RewriteRequest](t, "RewriteRequest", content)
		checkDecoding[ai.ReflectRequest](t, "ReflectRequest", content)
		checkDecoding[ai.VoiceRequest](t, "VoiceRequest", content)
	})
}

func FuzzDecodeSyncRecord(f *testing.F) {
	f.Add("0b0e7a52-6f0c-4d0a-9c59-3f1d5a7e9b21", `{"updatedAt":"2027-01-31T09:30:00.000Z","deleted":true,"ciphertext":"AAAA"}`)

	f.Fuzz(func(t *testing.T, id, content string) {
		record, err := decodeSyncRecord(id, strings.NewReader(content))
		if err != nil {
			require.Contains(t, []int{400, 413}, mapError(err).status)
			return
		}
		var write syncRecordWrite
		require.NoError(t, json.Unmarshal([]byte(content), &write))
		require.Equal(t, id, record.ID.String())
		require.Equal(t, write.UpdatedAt, formatTimestamp(record.UpdatedAt))
		require.NotEmpty(t, record.Ciphertext)
		require.LessOrEqual(t, len(record.Ciphertext), maxRecordBytes)
	})
}
