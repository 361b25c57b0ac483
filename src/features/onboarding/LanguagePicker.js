import { StyleSheet } from 'react-native';
import { useCore } from '../../core/CoreContext';
import { LANGUAGE_NAMES, LANGUAGES } from '../../core/i18n/languages';
import { useSetting } from '../../core/settings/useSetting';
import { Icon } from '../../ui/Icon';
import { Inline, SHRINK } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** The languages as wrapping pills, which fit under the welcome text where a list would not. */
export function LanguagePicker({ label }) {
  const { settings } = useCore();
  const { colors, tints } = useTheme();
  const selectedLanguage = useSetting('language');
  const selectedStyle = { backgroundColor: tints.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.divider };

  return (
    <Inline role="radiogroup" aria-label={label} justify="center" wraps style={styles.picker}>
      {LANGUAGES.map((language) => {
        const isSelected = language === selectedLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            aria-checked={isSelected}
            onPress={() => settings.update({ language })}
            style={[styles.pill, isSelected ? [styles.selectedPill, selectedStyle] : unselectedStyle]}
          >
            {isSelected && <Icon name="check" size={16} color="primary" />}
            <Text variant="label" weight="bold" color={isSelected ? 'primary' : 'text'} style={SHRINK}>
              {LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  picker: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  pill: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  // The check mark replaces padding, so that a selection does not reflow the pills.
  selectedPill: { paddingLeft: SPACING.sm - 2, paddingRight: SPACING.sm + 2 },
});
