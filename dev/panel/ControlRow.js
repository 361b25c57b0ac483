import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS } from './colors';

/** Shows one `Control`. `onAction` runs after a press on an option that has no selected state. */
export function ControlRow({ control, onAction }) {
  const [selectedOption, setSelectedOption] = useState(null);

  useEffect(() => {
    Promise.resolve(control.getSelectedOption?.()).then(setSelectedOption);
  }, [control]);

  async function handlePress(option) {
    await control.selectOption(option);
    if (control.getSelectedOption) setSelectedOption(await control.getSelectedOption());
    else onAction();
  }

  return (
    <View role="group" aria-label={control.title} style={styles.row}>
      <Text style={styles.title}>{control.title}</Text>
      <View style={styles.options}>
        {control.options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <Pressable
              key={option}
              role={control.getSelectedOption ? 'radio' : 'button'}
              aria-checked={control.getSelectedOption && isSelected}
              onPress={() => handlePress(option)}
              hitSlop={4}
              style={({ pressed }) => [
                styles.option,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Text style={[styles.label, isSelected && styles.selectedLabel]}>
                {option.replaceAll('_', ' ')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  title: { color: COLORS.textSecondary, fontSize: 12, fontWeight: '600' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 10,
    backgroundColor: COLORS.option,
  },
  selected: { backgroundColor: COLORS.accent },
  pressed: { opacity: 0.7 },
  label: { color: COLORS.text, fontSize: 14 },
  selectedLabel: { color: COLORS.background },
});
