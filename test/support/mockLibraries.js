jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
require('@shopify/react-native-skia/jestSetup.js');

// The shipped mock has no portal and never reports a dismissal; Sheet and SheetHost rely on both.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const shippedMock = require('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends shippedMock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }

    render() {
      return <Portal>{this.props.children}</Portal>;
    }
  }
  return { ...shippedMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurement = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurement(844),
    measureFirstChildLayout: createMeasurement(844),
    measureItemLayout: createMeasurement(64),
  };
});

// With Reduce Motion, screen transitions end at once instead of updating state after a test has finished.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

// React Navigation's stack reads the deprecated InteractionManager when it is imported.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...details);
};
