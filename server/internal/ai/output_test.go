package ai

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evensay/server/internal/harness"
)

func TestBandComesFromTheScore(t *testing.T) {
	for score, expectedBand := range map[string]string{
		"0": "low", "24": "low", "25": "moderate", "49": "moderate",
		"50": "high", "74.0": "high", "75": "severe", "100": "severe",
	} {
		analysis, err := parseAnalysis(`{"score":`+score+`,"band":"moderate","summary":"s"}`, "")

		require.NoError(t, err)
		assert.Equal(t, expectedBand, analysis.Band, "score %s", score)
	}
}

func TestPatternsAreNormalised(t *testing.T) {
	for pattern, expectedPattern := range map[string]string{
		"gaslighting": "gaslighting", "Guilt-tripping": "guilt_tripping", "passive aggression": "passive_aggression",
		"stonewalling": "none", "": "none",
	} {
		content := fmt.Sprintf(`{"score":60,"summary":"s","dominantPattern":%q,"quotes":[{"text":"Fine","pattern":%[1]q}]}`, pattern)

		analysis, err := parseAnalysis(content, "Fine")

		require.NoError(t, err)
		assert.Equal(t, expectedPattern, analysis.DominantPattern)
		assert.Equal(t, []Quote{{Text: "Fine", Pattern: expectedPattern}}, analysis.Quotes)
	}
}

func TestSafetyFlagsAreKnownAndDistinct(t *testing.T) {
	reply, err := parseVoiceReply(`{"reply":"r","safetyFlags":["Self-harm","spam","threat","threat"]}`)

	require.NoError(t, err)
	assert.Equal(t, []string{"self_harm", "threat"}, reply.SafetyFlags)
}

func TestUnusableAnalysisIsRejected(t *testing.T) {
	for _, content := range []string{
		``, `null`, `[]`, `{}`,
		`{"summary":"s"}`,
		`{"score":null,"summary":"s"}`,
		`{"score":"60","summary":"s"}`,
		`{"score":-1,"summary":"s"}`,
		`{"score":101,"summary":"s"}`,
		`{"score":0.9,"summary":"s"}`,
		`{"score":60,"summary":" "}`,
		`{"score":60,"summary":"s","quotes":"none"}`,
		`{"score":60,"summary":"s","safetyFlags":"threat"}`,
		`{"score":60,"summary":"s"} and more`,
	} {
		_, err := parseAnalysis(content, "text")

		assert.ErrorIs(t, err, ErrInvalidOutput, content)
	}
}

func TestUnusableRewriteIsRejected(t *testing.T) {
	for _, content := range []string{
		`{"casual":"c","professional":"p"}`,
		`{"score":10,"casual":"","professional":"p"}`,
		`{"score":10,"casual":"c"}`,
	} {
		_, err := parseRewrite(content)

		assert.ErrorIs(t, err, ErrInvalidOutput, content)
	}
}

func TestBlankReflectionIsRejected(t *testing.T) {
	_, err := parseReflection(`{"reflection":"\n"}`)

	assert.ErrorIs(t, err, ErrInvalidOutput)
}

func TestReplyTooLongForAPreviousTurnIsRejected(t *testing.T) {
	_, err := parseVoiceReply(`{"reply":"` + strings.Repeat("a", 2001) + `"}`)

	assert.ErrorIs(t, err, ErrInvalidOutput)
}

func FuzzParseAnalysis(f *testing.F) {
	f.Add(harness.SampleOutput, harness.SampleChat)
	f.Add("<think></think>```json\n"+harness.SampleOutput+"```", "YOU'RE  imagining things.")

	f.Fuzz(func(t *testing.T, content, sourceText string) {
		analysis, err := parseAnalysis(unwrapContent(content), sourceText)
		if err != nil {
			require.ErrorIs(t, err, ErrInvalidOutput)
			return
		}
		require.True(t, analysis.Score >= 0 && analysis.Score <= 100)
		require.Contains(t, patterns, analysis.DominantPattern)
		require.False(t, IsBlank(analysis.Summary))
		require.Subset(t, safetyFlags, analysis.SafetyFlags)
		require.LessOrEqual(t, len(analysis.Quotes), maxQuoteCount)
		for _, quote := range analysis.Quotes {
			require.Contains(t, sourceText, quote.Text)
			require.Contains(t, patterns, quote.Pattern)
		}
	})
}

func FuzzParseCompletion(f *testing.F) {
	f.Add([]byte(harness.FormatCompletion(harness.SampleOutput)))

	f.Fuzz(func(t *testing.T, body []byte) {
		content, err := extractContent(body)
		if err != nil {
			require.Empty(t, content)
			return
		}
		if rewrite, err := parseRewrite(content); err == nil {
			require.False(t, IsBlank(rewrite.Casual) || IsBlank(rewrite.Professional))
		}
		if reflection, err := parseReflection(content); err == nil {
			require.False(t, IsBlank(reflection.Reflection))
		}
		if reply, err := parseVoiceReply(content); err == nil {
			require.False(t, IsBlank(reply.Reply))
		}
	})
}
