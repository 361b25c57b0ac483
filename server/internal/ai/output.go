package ai

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	patternNone = "none"
	// maxTextLength equals the limit of VoiceTurn.Text, because a reply comes back as a previous turn.
	maxTextLength = 2000
)

var (
	patterns    = []string{"manipulation", "guilt_tripping", "passive_aggression", "gaslighting", patternNone}
	safetyFlags = []string{"self_harm", "threat"}

	identifierSeparatorReplacer = strings.NewReplacer("-", "_", " ", "_")
)

// modelOutput has the fields of all four tasks. Each parser validates the ones that its task needs.
type modelOutput struct {
	Score           *float64 `json:"score"`
	DominantPattern string   `json:"dominantPattern"`
	Quotes          []Quote  `json:"quotes"`
	Summary         string   `json:"summary"`
	Casual          string   `json:"casual"`
	Professional    string   `json:"professional"`
	Reflection      string   `json:"reflection"`
	Reply           string   `json:"reply"`
	SafetyFlags     []string `json:"safetyFlags"`
}

func parseAnalysis(content, sourceText string) (Analysis, error) {
	output, err := decodeOutput(content)
	if err != nil {
		return Analysis{}, err
	}
	if err := errors.Join(validateScore(output.Score), validateText("summary", output.Summary)); err != nil {
		return Analysis{}, err
	}
	score := int(*output.Score)
	return Analysis{
		Score:           score,
		Band:            getBand(score),
		DominantPattern: normalisePattern(output.DominantPattern),
		Quotes:          verifyQuotes(output.Quotes, sourceText),
		Summary:         strings.TrimSpace(output.Summary),
		SafetyFlags:     normaliseSafetyFlags(output.SafetyFlags),
	}, nil
}

func parseRewrite(content string) (Rewrite, error) {
	output, err := decodeOutput(content)
	if err != nil {
		return Rewrite{}, err
	}
	if err := errors.Join(
		validateScore(output.Score),
		validateText("casual", output.Casual),
		validateText("professional", output.Professional),
	); err != nil {
		return Rewrite{}, err
	}
	return Rewrite{
		Score:        int(*output.Score),
		Casual:       strings.TrimSpace(output.Casual),
		Professional: strings.TrimSpace(output.Professional),
		SafetyFlags:  normaliseSafetyFlags(output.SafetyFlags),
	}, nil
}

func parseReflection(content string) (Reflection, error) {
	output, err := decodeOutput(content)
	if err != nil {
		return Reflection{}, err
	}
	if err := validateText("reflection", output.Reflection); err != nil {
		return Reflection{}, err
	}
	return Reflection{
		Reflection:  strings.TrimSpace(output.Reflection),
		SafetyFlags: normaliseSafetyFlags(output.SafetyFlags),
	}, nil
}

func parseVoiceReply(content string) (VoiceReply, error) {
	output, err := decodeOutput(content)
	if err != nil {
		return VoiceReply{}, err
	}
	if err := validateText("reply", output.Reply); err != nil {
		return VoiceReply{}, err
	}
	return VoiceReply{
		Reply:       strings.TrimSpace(output.Reply),
		SafetyFlags: normaliseSafetyFlags(output.SafetyFlags),
	}, nil
}

func decodeOutput(content string) (modelOutput, error) {
	var output modelOutput
	// The decoder's own error is dropped because it can quote the content.
	if json.Unmarshal([]byte(content), &output) != nil {
		return modelOutput{}, fmt.Errorf("%w: the content is not JSON of the requested schema", ErrInvalidOutput)
	}
	return output, nil
}

// validateScore rejects fractions: rounding 0.9 from a model that used a 0-1 scale would report "low".
func validateScore(score *float64) error {
	if score == nil || *score < 0 || *score > 100 || *score != math.Trunc(*score) {
		return fmt.Errorf("%w: score is not an integer from 0 to 100", ErrInvalidOutput)
	}
	return nil
}

func validateText(fieldName, text string) error {
	if IsBlank(text) || utf8.RuneCountInString(text) > maxTextLength {
		return fmt.Errorf("%w: %s is blank or over %d characters", ErrInvalidOutput, fieldName, maxTextLength)
	}
	return nil
}

// IsBlank reports whether text holds only whitespace and invisible characters.
func IsBlank(text string) bool {
	return !strings.ContainsFunc(text, isVisible)
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf, unicode.Variation_Selector)
}

func getBand(score int) string {
	switch {
	case score < 25:
		return "low"
	case score < 50:
		return "moderate"
	case score < 75:
		return "high"
	default:
		return "severe"
	}
}

// normaliseIdentifier accepts spellings such as "Guilt-tripping" from servers that ignore the schema.
func normaliseIdentifier(identifier string) string {
	return identifierSeparatorReplacer.Replace(strings.ToLower(strings.TrimSpace(identifier)))
}

func normalisePattern(pattern string) string {
	if identifier := normaliseIdentifier(pattern); slices.Contains(patterns, identifier) {
		return identifier
	}
	return patternNone
}

func normaliseSafetyFlags(flags []string) []string {
	knownFlags := []string{}
	for _, flag := range flags {
		identifier := normaliseIdentifier(flag)
		if slices.Contains(safetyFlags, identifier) && !slices.Contains(knownFlags, identifier) {
			knownFlags = append(knownFlags, identifier)
		}
	}
	return knownFlags
}
