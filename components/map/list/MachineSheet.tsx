import BottomSheet, { type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { MachineList } from '@/components/map/list/MachineList';
import {
  MachineSheetHandle,
  SheetExpansionContext,
} from '@/components/map/list/MachineSheetHandle';
import type { MachineResults } from '@/hooks/map/use-machine-results';
import { useMapLayout } from '@/hooks/map/use-map-layout';
import { useBackPress } from '@/hooks/ui/use-back-press';
import { createStylesHook } from '@/hooks/ui/use-palette';
import type { Machine } from '@/types/machine';

// The height of MachineSheetHandle, which the font scale does not change.
const COLLAPSED_HEIGHT = 77;
const HALF_OPEN_INDEX = 1;
const EXPANDED_INDEX = 2;

// onChange fires when the animation ends, and the default spring takes long to settle.
const SNAP_ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };

export interface MachineSheetMethods {
  revealListHeader: () => void;
  revealFirstRow: () => void;
}

interface MachineSheetProps {
  ref: Ref<MachineSheetMethods>;
  results: MachineResults;
  onRowPress: (machine: Machine) => void;
}

function SheetBackground() {
  const styles = useStyles();
  return <View style={styles.background} />;
}

/** The header drags the sheet. The list scrolls at any position, so the map can stay in view. */
export function MachineSheet({ ref, results, onRowPress }: MachineSheetProps) {
  const { sheetInsets, halfOpenHeight } = useMapLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  // A row pressed in the expanded list stays in view while the sheet shrinks.
  const anchorRowRef = useRef<Machine | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  function clearAnchorRow() {
    anchorRowRef.current = null;
  }

  function snapToHalfOpen() {
    clearAnchorRow();
    sheetRef.current?.snapToIndex(HALF_OPEN_INDEX);
  }

  function toggleExpansion() {
    sheetRef.current?.snapToIndex(isExpanded ? HALF_OPEN_INDEX : EXPANDED_INDEX);
  }

  function handleRowPress(machine: Machine) {
    onRowPress(machine);
    snapToHalfOpen();
    if (isExpanded) anchorRowRef.current = machine;
  }

  function scrollToAnchorRow() {
    const item = anchorRowRef.current;
    if (item) listRef.current?.scrollToItem({ item, animated: false });
  }

  useBackPress(snapToHalfOpen, useIsFocused() && isExpanded);
  useImperativeHandle(ref, () => ({
    revealListHeader() {
      snapToHalfOpen();
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
    revealFirstRow() {
      snapToHalfOpen();
      listRef.current?.scrollToIndex({ index: 0, animated: false });
    },
  }));

  return (
    <SheetExpansionContext value={{ isExpanded, toggleExpansion }}>
      <BottomSheet
        ref={sheetRef}
        index={HALF_OPEN_INDEX}
        snapPoints={[COLLAPSED_HEIGHT, halfOpenHeight, '100%']}
        topInset={sheetInsets.top}
        bottomInset={sheetInsets.bottom}
        animateOnMount={false}
        animationConfigs={SNAP_ANIMATION}
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        backgroundComponent={SheetBackground}
        handleComponent={MachineSheetHandle}
        onChange={(snapIndex) => setIsExpanded(snapIndex === EXPANDED_INDEX)}
      >
        <MachineList
          ref={listRef}
          results={results}
          onRowPress={handleRowPress}
          onLayout={scrollToAnchorRow}
          onScrollBeginDrag={clearAnchorRow}
          onScrollToIndexFailed={clearAnchorRow}
        />
      </BottomSheet>
    </SheetExpansionContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The handle draws the top edge. Overlapping it by 1 dp leaves no seam.
  background: {
    position: 'absolute',
    top: COLLAPSED_HEIGHT - 1,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.sheet,
  },
}));
