package ai

import (
	"encoding/json"
	"fmt"
	"strings"
)

// jsonSchema is JSON text in the subset of JSON Schema that strict structured output accepts. It is
// built as text because encoding a map would sort the properties.
type jsonSchema = json.RawMessage

type property struct {
	name   string
	schema jsonSchema
}

var (
	stringSchema        = jsonSchema(`{"type":"string"}`)
	integerSchema       = jsonSchema(`{"type":"integer"}`)
	patternSchema       = newEnumSchema(patterns)
	safetyFlagsProperty = property{"safetyFlags", newArraySchema(newEnumSchema(safetyFlags))}
)

func newEnumSchema(values []string) jsonSchema {
	return fmt.Appendf(nil, `{"type":"string","enum":["%s"]}`, strings.Join(values, `","`))
}

func newArraySchema(items jsonSchema) jsonSchema {
	return fmt.Appendf(nil, `{"type":"array","items":%s}`, items)
}

// newObjectSchema requires every property and allows no others, as strict mode demands.
func newObjectSchema(properties ...property) jsonSchema {
	var names, members []string
	for _, property := range properties {
		names = append(names, fmt.Sprintf("%q", property.name))
		members = append(members, fmt.Sprintf("%q:%s", property.name, property.schema))
	}
	return fmt.Appendf(nil, `{"type":"object","properties":{%s},"required":[%s],"additionalProperties":false}`,
		strings.Join(members, ","), strings.Join(names, ","))
}
