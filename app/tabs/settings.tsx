import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActiveCouponsWarning } from '@/components/settings/ActiveCouponsWarning';
import { DeleteAllButton } from '@/components/settings/DeleteAllButton';
import { RateRow } from '@/components/settings/RateRow';
import { AppSection } from '@/components/settings/sections/AppSection';
import { DataSection } from '@/components/settings/sections/DataSection';
import { RemindersSection } from '@/components/settings/sections/RemindersSection';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { TAB_CONTENT_STYLE, TabScreen } from '@/components/ui/layout/TabScreen';
import { ScreenTitle } from '@/components/ui/text/ScreenTitle';
import { SPACING } from '@/constants/layout';

export function SettingsScreen() {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <TabScreen>
      <ScrollView ref={scrollViewRef} contentContainerStyle={[TAB_CONTENT_STYLE, styles.body]}>
        <ScreenTitle title={t('common.tabs.Settings')} />
        <RemindersSection />
        <SettingsGroup title={t('settings.rates.title')}>
          <RateRow icon="payments" rateName="depositPerContainerGrosze" />
          <RateRow icon="eco" rateName="co2PerContainerGrams" />
        </SettingsGroup>
        <DataSection />
        <AppSection />
        <DeleteAllButton warning={<ActiveCouponsWarning />} />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
});
