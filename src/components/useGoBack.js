import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

/** Returns `goBack()`, which does nothing once the screen has lost focus, so a double tap pops once. */
export function useGoBack() {
  const navigation = useContext(NavigationContext);
  return function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
