package ai

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	maxQuoteCount  = 5
	quotationMarks = "\"'`´‘’‚‛“”„‟«»‹›ʼ′″"
)

var senderPrefixPattern = regexp.MustCompile(`(?m)^(?:Me|Them):`)

// verifyQuotes keeps the first distinct quotes that occur in sourceText, in sourceText's own characters.
func verifyQuotes(candidates []Quote, sourceText string) []Quote {
	// Searching message by message keeps prefixes out of quotes and gives each quote one sender.
	var messages []foldedText
	for _, message := range senderPrefixPattern.Split(sourceText, -1) {
		messages = append(messages, foldText(message))
	}

	quotes := []Quote{}
	for _, candidate := range candidates {
		passage, isFound := findQuote(messages, candidate.Text)
		if !isFound || slices.ContainsFunc(quotes, func(quote Quote) bool { return quote.Text == passage }) {
			continue
		}
		quotes = append(quotes, Quote{
			Text:        passage,
			Pattern:     normalisePattern(candidate.Pattern),
			Explanation: strings.TrimSpace(candidate.Explanation),
		})
		if len(quotes) == maxQuoteCount {
			break
		}
	}
	return quotes
}

// findQuote tolerates a sender prefix and enclosing quotation marks that the model added.
func findQuote(messages []foldedText, quoteText string) (string, bool) {
	for _, variant := range []string{quoteText, strings.Trim(quoteText, quotationMarks+" ")} {
		variant = strings.TrimSpace(senderPrefixPattern.ReplaceAllString(variant, ""))
		if passage, isFound := findPassage(messages, variant); isFound {
			return passage, true
		}
	}
	return "", false
}

// findPassage prefers an exact match, because two senders can write the same words in different case.
func findPassage(messages []foldedText, text string) (string, bool) {
	foldedQuery := foldText(text).folded
	if foldedQuery == "" {
		return "", false
	}
	for _, message := range messages {
		if strings.Contains(message.original, text) {
			return text, true
		}
	}
	for _, message := range messages {
		if index := strings.Index(message.folded, foldedQuery); index >= 0 {
			return message.sliceOriginal(index, index+len(foldedQuery)), true
		}
	}
	return "", false
}

// foldedText is a text without its case, whitespace, quotation mark style and Unicode composition.
type foldedText struct {
	original string
	folded   string
	// originalOffsets maps each byte of folded to the start of its character in original.
	originalOffsets []int
}

func foldText(original string) foldedText {
	folded := make([]byte, 0, len(original))
	originalOffsets := make([]int, 0, len(original))
	for offset, character := range original {
		folded = appendFoldedCharacter(folded, character)
		for len(originalOffsets) < len(folded) {
			originalOffsets = append(originalOffsets, offset)
		}
	}
	return foldedText{original: original, folded: string(folded), originalOffsets: originalOffsets}
}

func appendFoldedCharacter(folded []byte, character rune) []byte {
	if strings.ContainsRune(quotationMarks, character) {
		return append(folded, '\'')
	}
	// Printable ASCII, which is most of any text, needs no Unicode table.
	if character > ' ' && character <= '~' {
		return append(folded, byte(unicode.ToLower(character)))
	}
	for _, component := range norm.NFKD.String(string(character)) {
		if isVisible(component) {
			folded = utf8.AppendRune(folded, unicode.ToLower(component))
		}
	}
	return folded
}

// sliceOriginal returns the passage behind folded[start:end], with the marks of its last character.
func (t foldedText) sliceOriginal(start, end int) string {
	lastOffset := t.originalOffsets[end-1]
	_, lastSize := utf8.DecodeRuneInString(t.original[lastOffset:])
	remainder := strings.TrimLeftFunc(t.original[lastOffset+lastSize:], unicode.IsMark)
	return t.original[t.originalOffsets[start] : len(t.original)-len(remainder)]
}
