import { useLayoutEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { getSystemLanguage, setLanguage } from '../../i18n';
import { useServices } from '../../shared/services';
import { darkTheme, lightTheme, ThemeContext } from '../../shared/theme';
import { useSettings } from './settingsSlice';

/** Applies the theme and language settings. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { systemLocale, systemAppearance } = useServices();
  const [{ theme, language }] = useSettings();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  useLayoutEffect(() => systemAppearance.setColorScheme(theme), [systemAppearance, theme]);

  useLayoutEffect(
    () => setLanguage(language === 'system' ? getSystemLanguage(systemLocale) : language),
    [language, systemLocale],
  );

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
