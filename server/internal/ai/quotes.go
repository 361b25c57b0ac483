package ai

import (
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

var senderPrefixes = []string{"Me:", "Them:"}

// message is one sender's text, without its prefix.
type message struct {
	original string
	folded   string
}

// verifyQuotes keeps the first distinct quotes that occur in sourceText, in sourceText's own characters.
func verifyQuotes(candidates []Quote, sourceText string) []Quote {
	// Searching message by message keeps prefixes out of quotes and gives each quote one sender.
	var messages []message
	for _, text := range splitAtSenderPrefixes(sourceText) {
		messages = append(messages, message{original: text, folded: foldText(text)})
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

// splitAtSenderPrefixes returns the parts of text between the sender prefixes that start a line.
func splitAtSenderPrefixes(text string) []string {
	var parts []string
	partOffset, lineOffset := 0, 0
	for line := range strings.Lines(text) {
		for _, prefix := range senderPrefixes {
			if strings.HasPrefix(line, prefix) {
				parts = append(parts, text[partOffset:lineOffset])
				partOffset = lineOffset + len(prefix)
			}
		}
		lineOffset += len(line)
	}
	return append(parts, text[partOffset:])
}

// findQuote tolerates a sender prefix and enclosing quotation marks that the model added.
func findQuote(messages []message, quoteText string) (string, bool) {
	for _, variant := range []string{quoteText, strings.Trim(quoteText, quotationMarks+" ")} {
		variant = strings.TrimSpace(strings.Join(splitAtSenderPrefixes(variant), ""))
		if passage, isFound := findPassage(messages, variant); isFound {
			return passage, true
		}
	}
	return "", false
}

// findPassage prefers an exact match, because two senders can write the same words in different case.
func findPassage(messages []message, text string) (string, bool) {
	foldedQuery := foldText(text)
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

// foldText returns text without its case, whitespace, quotation mark style and Unicode composition.
func foldText(text string) string {
	folded := make([]byte, 0, len(text))
	for _, character := range text {
		folded = appendFoldedCharacter(folded, character)
	}
	return string(folded)
}

func appendFoldedCharacter(folded []byte, character rune) []byte {
	// ASCII, which is most of any text, needs no Unicode table.
	switch {
	case character <= ' ':
		return folded
	case strings.ContainsRune(quotationMarks, character):
		return append(folded, '\'')
	case character <= '~':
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
func (m message) sliceOriginal(start, end int) string {
	lastOffset := m.findOriginalOffset(end - 1)
	_, lastSize := utf8.DecodeRuneInString(m.original[lastOffset:])
	remainder := strings.TrimLeftFunc(m.original[lastOffset+lastSize:], unicode.IsMark)
	return m.original[m.findOriginalOffset(start) : len(m.original)-len(remainder)]
}

// findOriginalOffset returns the offset of the character in original that folded[foldedIndex] comes from.
func (m message) findOriginalOffset(foldedIndex int) int {
	folded := make([]byte, 0, len(m.folded))
	for offset, character := range m.original {
		if folded = appendFoldedCharacter(folded, character); len(folded) > foldedIndex {
			return offset
		}
	}
	return len(m.original)
}
