package ai

// AnalyseRequest is a conversation to assess. Like the other requests, it is both the HTTP request
// body and the model's input; package httpapi enforces the validate tags.
type AnalyseRequest struct {
	Text     string `json:"text" validate:"notblank,max=8000"`
	Language string `json:"language" validate:"language"`
}

// Analysis is the validated report on a conversation.
type Analysis struct {
	Score           int      `json:"score"`
	Band            string   `json:"band"`
	DominantPattern string   `json:"dominantPattern"`
	Quotes          []Quote  `json:"quotes"`
	Summary         string   `json:"summary"`
	SafetyFlags     []string `json:"safetyFlags"`
}

// Quote is a loaded passage of the conversation.
type Quote struct {
	Text        string `json:"text"`
	Pattern     string `json:"pattern"`
	Explanation string `json:"explanation"`
}

// RewriteRequest is a draft, and optionally the message that it answers.
type RewriteRequest struct {
	Text     string `json:"text" validate:"notblank,max=1000"`
	ReplyTo  string `json:"replyTo,omitempty" validate:"max=1000"`
	Language string `json:"language" validate:"language"`
}

// Rewrite is a draft's score and its two alternatives.
type Rewrite struct {
	Score        int      `json:"score"`
	Casual       string   `json:"casual"`
	Professional string   `json:"professional"`
	SafetyFlags  []string `json:"safetyFlags"`
}

// ReflectRequest is the part of a family map snapshot that may leave the device.
type ReflectRequest struct {
	Level     string `json:"level" validate:"oneof=individual transgenerational greater"`
	Belonging int    `json:"belonging" validate:"gte=1,lte=5"`
	Hierarchy int    `json:"hierarchy" validate:"gte=1,lte=5"`
	Balance   int    `json:"balance" validate:"gte=1,lte=5"`
	Notes     string `json:"notes" validate:"max=2000"`
	Language  string `json:"language" validate:"language"`
}

// Reflection is the model's comment on a snapshot.
type Reflection struct {
	Reflection  string   `json:"reflection"`
	SafetyFlags []string `json:"safetyFlags"`
}

// VoiceRequest is what the user just said, after the conversation so far.
type VoiceRequest struct {
	PreviousTurns []VoiceTurn `json:"previousTurns,omitempty" validate:"max=12,dive"`
	Transcript    string      `json:"transcript" validate:"notblank,max=1000"`
	Language      string      `json:"language" validate:"language"`
}

// VoiceTurn is one earlier utterance of a voice conversation.
type VoiceTurn struct {
	Role string `json:"role" validate:"oneof=user assistant"`
	Text string `json:"text" validate:"notblank,max=2000"`
}

// VoiceReply is the text to speak.
type VoiceReply struct {
	Reply       string   `json:"reply"`
	SafetyFlags []string `json:"safetyFlags"`
}
