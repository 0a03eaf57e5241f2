import BottomSheet, { type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';

import { MachineList } from '@/components/map/list/MachineList';
import {
  MachineSheetHandle,
  SheetExpansionContext,
} from '@/components/map/list/MachineSheetHandle';
import { useBackPress } from '@/hooks/map/use-back-press';
import type { MachineResults } from '@/hooks/map/use-machine-results';
import { useMapLayout } from '@/hooks/map/use-map-layout';
import type { Machine } from '@/types/machine';

// The height of MachineSheetHandle, which the font scale does not change.
const COLLAPSED_HEIGHT = 77;
const HALF_OPEN_INDEX = 1;
const EXPANDED_INDEX = 2;

export interface MachineSheetMethods {
  revealListHeader: () => void;
  revealFirstRow: () => void;
}

interface MachineSheetProps {
  ref: Ref<MachineSheetMethods>;
  results: MachineResults;
  onRowPress: (machine: Machine) => void;
}

/** The header drags the sheet. The list scrolls at any position, so the map can stay in view. */
export function MachineSheet({ ref, results, onRowPress }: MachineSheetProps) {
  const { sheetInsets, halfOpenHeight } = useMapLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const pendingRowRef = useRef<Machine | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  function snapToHalfOpen() {
    sheetRef.current?.snapToIndex(HALF_OPEN_INDEX);
  }

  function toggleExpansion() {
    sheetRef.current?.snapToIndex(isExpanded ? HALF_OPEN_INDEX : EXPANDED_INDEX);
  }

  function handleRowPress(machine: Machine) {
    onRowPress(machine);
    // The list can scroll one of its last rows to the top only after the sheet has shrunk.
    if (isExpanded) pendingRowRef.current = machine;
    snapToHalfOpen();
  }

  function handleSnap(snapIndex: number) {
    setIsExpanded(snapIndex === EXPANDED_INDEX);
    if (pendingRowRef.current) listRef.current?.scrollToItem({ item: pendingRowRef.current });
    pendingRowRef.current = null;
  }

  useBackPress(isExpanded, snapToHalfOpen);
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
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        enableOverDrag={false}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        backgroundComponent={null}
        handleComponent={MachineSheetHandle}
        onChange={handleSnap}
      >
        <MachineList ref={listRef} results={results} onRowPress={handleRowPress} />
      </BottomSheet>
    </SheetExpansionContext>
  );
}
