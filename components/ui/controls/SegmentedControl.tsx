import { View } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppText } from '@/components/ui/text/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <TouchTarget
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.text}>
              {label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: palette.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 3,
    borderColor: palette.segmentTrack,
  },
  selectedSegment: { backgroundColor: palette.primary },
  text: { fontSize: 11, letterSpacing: 0.8 },
}));
