package harness

import (
	"encoding/json"
	"io"
	"log"
	"net/http"
)

// SampleChat is the conversation that SampleOutput quotes.
const SampleChat = "Me: You said Friday.\nThem: I never said that. You’re imagining things."

// SampleOutput is model output that is valid for all four tasks.
const SampleOutput = `{
	"score": 62,
	"dominantPattern": "gaslighting",
	"quotes": [{"text": "you're imagining things.", "pattern": "gaslighting", "explanation": "It doubts your memory."}],
	"summary": "The other person denies the plan.",
	"casual": "I'd like to be heard.",
	"professional": "Please hear me out.",
	"reflection": "Belonging seems settled.",
	"reply": "That sounds hard.",
	"safetyFlags": []
}`

// FormatCompletion returns a successful Chat Completions response that holds content.
func FormatCompletion(content string) string {
	encodedContent, _ := json.Marshal(content) // Encoding a string cannot fail.
	return `{"choices":[{"finish_reason":"stop","message":{"refusal":null,"content":` + string(encodedContent) + `}}]}`
}

// RespondWith returns a provider that always sends status and body.
func RespondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		if _, err := io.WriteString(w, body); err != nil {
			log.Printf("write the provider response: %v", err)
		}
	}
}

// RespondWithSample returns a provider that always sends SampleOutput.
func RespondWithSample() http.HandlerFunc {
	return RespondWith(http.StatusOK, FormatCompletion(SampleOutput))
}

// WaitForDisconnect blocks a provider handler until its caller gives up.
func WaitForDisconnect(_ http.ResponseWriter, r *http.Request) {
	// net/http notices a disconnect only after the body has been read.
	if _, err := io.Copy(io.Discard, r.Body); err == nil {
		<-r.Context().Done()
	}
}
