import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Shows each ModalSheet above `children`, and hides them from TalkBack while one is visible. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Flattening this view only while no sheet is open would reparent the native screens.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Contains one sheet and its backdrop. Only VoiceOver observes `accessibilityViewIsModal`. */
export function SheetLayer({ children }: PropsWithChildren) {
  const setSheetCount = use(SetSheetCountContext);

  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
