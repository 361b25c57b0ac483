import { useNavigation } from '@react-navigation/native';

/** Returns `closeForm(sessionId, routeName)`, which shows a saved session in place of its form. */
export function useCloseForm() {
  const navigation = useNavigation();
  return function closeForm(sessionId, routeName = 'Session') {
    // The form can close during its save, and `popTo` would then replace the screen below it.
    if (navigation.isFocused()) navigation.popTo(routeName, { sessionId });
  };
}
