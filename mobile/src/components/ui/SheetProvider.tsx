import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { defineStore } from '../../runtime/defineStore';
import { useRuntime, useStoreState } from '../../runtime/RuntimeProvider';

const sheetStore = defineStore({ openCount: 0 });

/** While `isOpen`, the screens are hidden from screen readers. */
export function useSheetRegistration(isOpen: boolean): void {
  const store = useRuntime().get(sheetStore);
  useEffect(() => {
    if (!isOpen) return undefined;
    store.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => store.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, [store, isOpen]);
}

// `aria-modal` on the sheet is not enough: Android ignores it, and iOS hides only its siblings.
function ScreenContainer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStoreState(sheetStore, ({ openCount }) => openCount > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

/** Renders every `Sheet` above `children`. It must be under the theme's CSS variables. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <BottomSheetModalProvider>
      <ScreenContainer>{children}</ScreenContainer>
    </BottomSheetModalProvider>
  );
}
