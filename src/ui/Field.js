import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Column, FILL } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { MIN_TARGET_SIZE, RADII, SPACING, TEXT_VARIANTS } from './tokens';

/** True inside a sheet, whose own input component moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

/**
 * The look of a text field. `accessory` sits at the end of the input and `counter` beside it; `children`
 * are shown inside the card, below both. Further props go to the `TextInput`.
 */
export function Field({
  label,
  isLabelHidden = false,
  error,
  counter,
  accessory,
  minHeight = 96,
  maxHeight = 280,
  inputRef,
  onFocus,
  onBlur,
  children,
  ...inputProps
}) {
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const { multiline, value } = inputProps;
  // The measured height only raises `minHeight`, so a native input still grows without waiting for it.
  const grownHeight = Math.min(Math.max(value ? contentHeight : 0, minHeight), maxHeight);

  function measureContent({ nativeEvent: { contentSize } }) {
    setContentHeight(contentSize.height > minHeight ? contentSize.height : 0);
  }

  const counterText = Boolean(counter) && (
    <Text variant="caption" color={error ? 'danger' : 'textSecondary'}>
      {counter}
    </Text>
  );

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text aria-hidden variant="label" weight="bold" color="textSecondary" style={styles.outerText}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.card,
          multiline && styles.multilineCard,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <View style={styles.inputRow}>
          <Input
            ref={inputRef}
            aria-label={label}
            placeholderTextColor={colors.placeholder}
            selectionColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            autoComplete="off"
            onContentSizeChange={multiline ? measureContent : undefined}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              multiline && [styles.multilineInput, { minHeight: grownHeight, maxHeight }],
            ]}
          />
          {!multiline && counterText}
          {!multiline && accessory}
        </View>
        {multiline && (
          <View style={styles.footer}>
            <View style={FILL}>{counterText}</View>
            {accessory}
          </View>
        )}
        {children}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="label" color="danger" style={styles.outerText}>
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outerText: { paddingHorizontal: SPACING.md },
  card: { borderRadius: RADII.md, borderWidth: 1.5, borderColor: colors.card, backgroundColor: colors.card },
  multilineCard: { borderRadius: RADII.lg },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.lead.fontFamily,
    fontSize: TEXT_VARIANTS.lead.fontSize,
    // The card's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    paddingTop: SPACING.lg,
    lineHeight: TEXT_VARIANTS.lead.lineHeight,
    textAlignVertical: 'top',
  },
  footer: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
}));
