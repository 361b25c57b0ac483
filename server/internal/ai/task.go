package ai

import (
	"embed"
	"fmt"
	"strings"
)

//go:embed prompts/*.txt
var promptFiles embed.FS

// task is the system prompt and the output schema of one kind of call.
type task struct {
	name   string
	prompt string
	schema jsonSchema
}

// Models generate properties in schema order, so the evidence comes before the verdict.
var (
	analysisTask = task{
		name:   "analysis",
		prompt: joinPrompts("shared", "scoring", "analysis"),
		schema: newObjectSchema(
			property{"quotes", newArraySchema(newObjectSchema(
				property{"text", stringSchema},
				property{"pattern", patternSchema},
				property{"explanation", stringSchema},
			))},
			property{"dominantPattern", patternSchema},
			safetyFlagsProperty,
			property{"score", integerSchema},
			property{"summary", stringSchema},
		),
	}
	rewriteTask = task{
		name:   "rewrite",
		prompt: joinPrompts("shared", "scoring", "rewrite"),
		schema: newObjectSchema(
			safetyFlagsProperty,
			property{"score", integerSchema},
			property{"casual", stringSchema},
			property{"professional", stringSchema},
		),
	}
	reflectionTask = task{
		name:   "reflection",
		prompt: joinPrompts("shared", "reflection"),
		schema: newObjectSchema(safetyFlagsProperty, property{"reflection", stringSchema}),
	}
	voiceReplyTask = task{
		name:   "voice_reply",
		prompt: joinPrompts("shared", "voice_reply"),
		schema: newObjectSchema(safetyFlagsProperty, property{"reply", stringSchema}),
	}
)

var tasks = []task{analysisTask, rewriteTask, reflectionTask, voiceReplyTask}

var languageNames = map[string]string{
	"en": "English",
	"es": "Spanish",
	"pt": "Portuguese",
	"fr": "French",
	"de": "German",
	"it": "Italian",
	"pl": "Polish",
}

// IsSupportedLanguage reports whether code names a language that answers can be written in.
func IsSupportedLanguage(code string) bool {
	_, isSupported := languageNames[code]
	return isSupported
}

// buildSystemMessage puts the language last, so that a provider can cache the common prefix.
func (t task) buildSystemMessage(language string) string {
	return t.prompt + "\nAnswer language: " + languageNames[language] + " (" + language + ")"
}

func joinPrompts(names ...string) string {
	sections := make([]string, len(names))
	for index, name := range names {
		content, err := promptFiles.ReadFile("prompts/" + name + ".txt")
		if err != nil {
			panic(fmt.Sprintf("read embedded prompt %q: %v", name, err))
		}
		sections[index] = string(content)
	}
	return strings.Join(sections, "\n")
}
