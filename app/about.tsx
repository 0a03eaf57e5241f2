import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowLayout } from '@/components/settings/RowLayout';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { StatusPill } from '@/components/ui/feedback/StatusPill';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { version } from '@/package.json';

const PRIVACY_TOPICS = [
  { key: 'storage', icon: 'smartphone' },
  { key: 'camera', icon: 'photo-camera' },
  { key: 'map', icon: 'place' },
  { key: 'sharing', icon: 'share' },
] as const;

const CREDITS = [
  { key: 'openStreetMap', name: 'OpenStreetMap', icon: 'map' },
  { key: 'naturalEarth', name: 'Natural Earth', icon: 'public' },
  { key: 'geoNames', name: 'GeoNames', icon: 'location-city' },
  { key: 'notoSans', name: 'Noto Sans', icon: 'text-fields' },
  { key: 'materialIcons', name: 'Material Icons', icon: 'interests' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.title')}>
      <CardFrame variant="outlined" style={styles.identityCard}>
        <CapMark size={88} />
        <AppText
          variant="screenTitle"
          color="primary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Kapsel
        </AppText>
        <AppText isCentered color="textSecondary">
          {t('about.tagline')}
        </AppText>
        <StatusPill tone="neutral" label={t('about.version', { version })} />
      </CardFrame>
      <SettingsGroup title={t('about.privacy.title')}>
        {PRIVACY_TOPICS.map(({ key, icon }) => (
          <RowLayout
            key={key}
            icon={icon}
            title={t(`about.privacy.${key}.title`)}
            description={t(`about.privacy.${key}.description`)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('about.credits.title')} footnote={t('about.disclaimer')}>
        {CREDITS.map(({ key, name, icon }) => (
          <RowLayout key={key} icon={icon} title={name} description={t(`about.credits.${key}`)} />
        ))}
      </SettingsGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identityCard: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
});
