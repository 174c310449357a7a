import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';

import { Column } from './Layout.js';

const SetOpenSheetCountContext = createContext(null);

/** Hosts the sheets, and hides the screen behind an open one from VoiceOver and TalkBack. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  return (
    <SetOpenSheetCountContext.Provider value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <Column
          grow
          gap={null}
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext.Provider>
  );
}

export function useOpenSheetRegistration(isOpen) {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
