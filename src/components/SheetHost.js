import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { FILL } from '../ui/Stack';

const OpenSheetCountContext = createContext(null);

export function useRegisterOpenSheet(isOpen) {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Hosts the sheets above `children`, which screen readers cannot reach while a sheet is open. */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View style={FILL} aria-hidden={openSheetCount > 0}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}
