import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionRow } from '@/components/ui/controls/OptionRow';
import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { IconCircle } from '@/components/ui/graphics/IconCircle';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { FLOATING_BAR_HEIGHT, FLOATING_SHADOW, RADII } from '@/constants/layout';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

const ADD_METHODS = [
  { method: 'scan', icon: 'qr-code-scanner', routeName: 'Scan' },
  { method: 'photo', icon: 'photo-camera', routeName: 'PhotoRead' },
  { method: 'manual', icon: 'edit', routeName: 'AddCoupon' },
] as const;

export function AddCouponButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <TouchTarget
        label={t('common.addMenu.title')}
        onPress={() => setIsMenuOpen(true)}
        style={styles.root}
      >
        <IconCircle icon="add" size={FLOATING_BAR_HEIGHT} />
      </TouchTarget>
      <ModalSheet
        isOpen={isMenuOpen}
        title={t('common.addMenu.title')}
        onClose={() => setIsMenuOpen(false)}
      >
        {ADD_METHODS.map(({ method, icon, routeName }) => (
          <OptionRow
            key={method}
            icon={icon}
            title={t(`common.addMenu.${method}`)}
            description={t(`common.addMenu.${method}Hint`)}
            onPress={() => {
              setIsMenuOpen(false);
              navigation.navigate(routeName);
            }}
          />
        ))}
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  root: { borderRadius: RADII.pill, boxShadow: FLOATING_SHADOW },
});
