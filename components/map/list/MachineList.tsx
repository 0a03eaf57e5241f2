import {
  BottomSheetFlatList,
  useBottomSheet,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { KindFilter } from '@/components/map/list/KindFilter';
import { MachineRow } from '@/components/map/list/MachineRow';
import { ResultsNotice } from '@/components/map/list/ResultsNotice';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { SPACING } from '@/constants/layout';
import { useCurrentMinute } from '@/hooks/map/use-current-minute';
import type { MachineResults } from '@/hooks/map/use-machine-results';
import { createStylesHook } from '@/hooks/use-palette';
import type { Machine } from '@/types/machine';

interface MachineListProps {
  ref: Ref<BottomSheetFlatListMethods>;
  results: MachineResults;
  onRowPress: (machine: Machine) => void;
}

export function MachineList({ ref, results, onRowPress }: MachineListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
        ref={ref}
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

const useStyles = createStylesHook((palette) => ({
  root: { flex: 1, backgroundColor: palette.sheet },
  listHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
