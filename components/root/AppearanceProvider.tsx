import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { PALETTES } from '@/constants/palettes';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { I18N_INSTANCES } from '@/locales/i18n';
import { selectLanguage } from '@/store/selectors';

interface AppearanceProviderProps {
  children: ReactNode;
}

/** Provides the language and the system colour scheme. */
export function AppearanceProvider({ children }: AppearanceProviderProps) {
  const { operatingSystem } = useServices();
  const language = useAppSelector(selectLanguage);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const backgroundColor = PALETTES[colorScheme].background;

  useEffect(() => {
    void operatingSystem.setWindowBackgroundColor(backgroundColor);
  }, [operatingSystem, backgroundColor]);

  return (
    <I18nextProvider i18n={I18N_INSTANCES[language]}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style="auto" />
        <View style={[styles.root, { backgroundColor }]}>{children}</View>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
