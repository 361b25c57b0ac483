package ai

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func verifyQuoteTexts(sourceText string, candidateTexts ...string) []string {
	var candidates []Quote
	for _, text := range candidateTexts {
		candidates = append(candidates, Quote{Text: text})
	}
	var texts []string
	for _, quote := range verifyQuotes(candidates, sourceText) {
		texts = append(texts, quote.Text)
	}
	return texts
}

func TestKeptQuoteUsesTheCharactersOfTheInput(t *testing.T) {
	for name, testCase := range map[string]struct{ sourceText, modelQuote, expectedQuote string }{
		"case":                 {"To TWOJA WINA, ŻAŁOSNE", "twoja wina, żałosne", "TWOJA WINA, ŻAŁOSNE"},
		"whitespace":           {"so you\n  never\u00a0call me", "you never call", "you\n  never\u00a0call"},
		"French spacing":       {"Tu dis « non » ?", `tu dis "non"?`, "Tu dis « non » ?"},
		"apostrophe":           {"Well, you’re wrong", "you're wrong", "you’re wrong"},
		"German quotes":        {"Dein „Freund“ lügt", `"Freund" lügt`, "„Freund“ lügt"},
		"ellipsis":             {"Fine… go", "Fine...", "Fine…"},
		"decomposed accent":    {"Ya lo se\u0301, vete", "ya lo s\u00e9", "Ya lo se\u0301"},
		"variation selector":   {"Sure ❤\ufe0f bye", "sure ❤", "Sure ❤\ufe0f"},
		"direction mark":       {"go \u200eaway", "go away", "go \u200eaway"},
		"sender prefix":        {"Me: Hi\nThem: Go away", "Them: Go away", "Go away"},
		"enclosing quotes":     {"Them: Go away now", "“Them: Go away”", "Go away"},
		"exact match is first": {"Me: fine.\nThem: FINE.", "FINE.", "FINE."},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{testCase.expectedQuote}, verifyQuoteTexts(testCase.sourceText, testCase.modelQuote))
		})
	}
}

func TestQuoteThatIsNotInOneMessageIsDropped(t *testing.T) {
	const sourceText = "Me: I am leaving\nThem: You never cared"

	for _, quote := range []string{"You never loved me", "", " ", "Them:", `""`, "leaving\nThem: You", "leaving You"} {
		assert.Empty(t, verifyQuoteTexts(sourceText, quote), quote)
	}
}

func TestAtMostFiveDistinctQuotesAreKept(t *testing.T) {
	quotes := verifyQuoteTexts("a b c d e f", "x", "a", "A", "b", "c", "d", "e", "f")

	assert.Equal(t, []string{"a", "b", "c", "d", "e"}, quotes)
}

func FuzzVerifyQuotes(f *testing.F) {
	f.Add("Me: Hi\nThem: You’re İmagining… ß❤\ufe0f", "you're imagining...")

	f.Fuzz(func(t *testing.T, sourceText, modelQuote string) {
		if !utf8.ValidString(sourceText) || !utf8.ValidString(modelQuote) {
			t.Skip("decoded JSON is always valid UTF-8")
		}
		for _, quote := range verifyQuoteTexts(sourceText, modelQuote) {
			require.Contains(t, sourceText, quote)
			require.True(t, utf8.ValidString(quote))
			require.False(t, IsBlank(quote))
			require.NotRegexp(t, `\n(Me|Them):`, quote)
		}
	})
}
