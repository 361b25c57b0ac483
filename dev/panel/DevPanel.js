import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { COLORS } from './colors';
import { ControlRow } from './ControlRow';

/** Renders the app under a thin bar that opens the simulation controls, so the bar covers nothing. */
export function DevPanel({ controls, usesAiStub, children }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.barBackground}>
        <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.bar}>
          <Text style={styles.tag}>{usesAiStub ? 'Sample answers' : 'Development'}</Text>
          <Text style={styles.hint}>{isOpen ? 'Close' : 'Simulate…'}</Text>
        </Pressable>
      </SafeAreaView>
      <View style={styles.content}>
        <View style={styles.content}>{children}</View>
        {isOpen && (
          <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
            {controls.map((control) => (
              <ControlRow key={control.title} control={control} onAction={() => setIsOpen(false)} />
            ))}
          </ScrollView>
        )}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  barBackground: { backgroundColor: COLORS.background },
  bar: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
  tag: { color: COLORS.accent, fontSize: 12, fontWeight: '700' },
  hint: { color: COLORS.textSecondary, fontSize: 12 },
  content: { flex: 1 },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '100%',
    maxWidth: 420,
    maxHeight: '80%',
    borderBottomLeftRadius: 16,
    borderBottomRightRadius: 16,
    backgroundColor: COLORS.background,
  },
  controls: { gap: 16, padding: 16 },
});
