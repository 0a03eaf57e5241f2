import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { ControlledTextField } from '@/components/ui/form/ControlledTextField';
import { AppText } from '@/components/ui/text/AppText';
import type { City } from '@/constants/cities';
import { SPACING } from '@/constants/layout';
import { searchCities } from '@/domain/map/citySearch';
import { createStylesHook } from '@/hooks/ui/use-palette';

const MAX_RESULT_COUNT = 8;
const MAX_SEARCH_LENGTH = 60;
const ROW_HEIGHT = 48;

interface CityPickerProps {
  onSelect: (city: City) => void;
}

/** The content of a ModalSheet. */
export function CityPicker({ onSelect }: CityPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useForm({ defaultValues: { cityName: '' } });
  const cities = searchCities(useWatch({ control, name: 'cityName' }), MAX_RESULT_COUNT);

  return (
    <>
      <ControlledTextField
        isInSheet
        control={control}
        name="cityName"
        label={t('map.cityPicker.label')}
        placeholder={t('map.cityPicker.placeholder')}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View style={styles.results}>
        {cities.map((city) => (
          <TouchTarget
            key={`${city.name},${city.lat},${city.lon}`}
            label={`${city.name}, ${city.region}`}
            onPress={() => onSelect(city)}
            style={styles.cityRow}
          >
            <AppText variant="rowTitle" style={styles.cityName}>
              {city.name}
            </AppText>
            <AppText color="textSecondary">{city.region}</AppText>
          </TouchTarget>
        ))}
        {cities.length === 0 && (
          <AppText isCentered color="textSecondary" style={styles.noMatch}>
            {t('map.cityPicker.noMatch')}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  // A constant height keeps the input in place while the user types.
  results: { minHeight: MAX_RESULT_COUNT * ROW_HEIGHT },
  cityRow: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  cityName: { flexShrink: 1 },
  noMatch: { padding: SPACING.xl },
}));
