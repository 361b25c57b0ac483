import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a required `label`, and pressed and disabled looks. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  if (!label) throw new Error('Touchable requires a non-empty label');
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
