import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/settings/ActionRow';
import { ChoiceChip } from '@/components/ui/controls/ChoiceChip';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { SPACING } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { updateSettings } from '@/store/settingsSlice';
import { settingsSchema, type Settings } from '@/types/settings';

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedLanguage = useAppSelector((state) => state.settings.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.app.language');

  function saveLanguage(language: Settings['language']) {
    dispatch(updateSettings({ language }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <ActionRow
        icon="language"
        title={title}
        value={t(`settings.app.languages.${savedLanguage}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" style={styles.choices}>
          {settingsSchema.entries.language.options.map((language) => (
            <ChoiceChip
              key={language}
              label={t(`settings.app.languages.${language}`)}
              isSelected={language === savedLanguage}
              onPress={() => saveLanguage(language)}
              style={styles.choice}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.sm },
  choice: { minHeight: 52 },
});
