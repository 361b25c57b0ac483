import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column, FILL } from '../ui/Stack';
import { CONTENT_COLUMN, GUTTER, MIN_TARGET_SIZE } from '../ui/tokens';
import { ScreenFrame } from './ScreenFrame';

/**
 * A scrolling screen whose children form a column at least as tall as the window.
 * Further props go to `ScreenFrame`.
 */
export function Screen({ scrollRef, children, ...frameProps }) {
  return (
    <ScreenFrame {...frameProps}>
      {({ paddingTop, paddingBottom, footerHeight }) => (
        <KeyboardAwareScrollView
          ref={scrollRef}
          style={FILL}
          bottomOffset={footerHeight + MIN_TARGET_SIZE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.scrollContent, { paddingTop, paddingBottom }]}
        >
          <Column style={styles.column}>{children}</Column>
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: GUTTER },
});
