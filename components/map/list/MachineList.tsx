import {
  BottomSheetFlatList,
  useBottomSheet,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { KindFilter } from '@/components/map/list/KindFilter';
import { MachineRow } from '@/components/map/list/MachineRow';
import { ResultsNotice } from '@/components/map/list/ResultsNotice';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { SPACING } from '@/constants/layout';
import type { MachineResults } from '@/hooks/map/use-machine-results';
import { useCurrentMinute } from '@/hooks/use-current-minute';
import type { Machine } from '@/types/machine';

interface MachineListProps {
  ref: Ref<BottomSheetFlatListMethods>;
  results: MachineResults;
  onRowPress: (machine: Machine) => void;
  onLayout: () => void;
  onScrollBeginDrag: () => void;
  onScrollToIndexFailed: () => void;
}

export function MachineList({ results, onRowPress, ...listProps }: MachineListProps) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { rows, selectedOsmId, isConfirmedOnly, changeFilter } = results;

  // The sheet always has its full height and slides down. Padding the part that is out of view
  // lets the list scroll to its end at every position.
  const { animatedPosition } = useBottomSheet();
  const viewportStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, animatedPosition.get()),
  }));

  return (
    <Animated.View style={[styles.root, viewportStyle]}>
      <BottomSheetFlatList
        {...listProps}
        data={rows}
        keyExtractor={(machine: Machine) => machine.osmId}
        renderItem={({ item }: { item: Machine }) => (
          <MachineRow
            machine={item}
            now={now}
            isSelected={item.osmId === selectedOsmId}
            onPress={onRowPress}
          />
        )}
        initialNumToRender={8}
        windowSize={7}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ResultsNotice />
            <KindFilter isConfirmedOnly={isConfirmedOnly} onChange={changeFilter} />
            {rows.length === 0 && <NoticeBox tone="neutral" message={t('map.filter.empty')} />}
          </View>
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  listHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
