import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { darkColors, defineStyles, lightColors, radii, spacing } from '../../../shared/theme';
import { Panel, Section, Text, Touchable } from '../../../shared/ui';
import { THEME_SETTINGS, useSettings } from '../settingsSlice';
import { ThemePreview } from './ThemePreview';

/** The palettes of the left and the right half of each preview. */
const PREVIEW_COLORS = {
  system: { leftColors: lightColors, rightColors: darkColors },
  light: { leftColors: lightColors, rightColors: lightColors },
  dark: { leftColors: darkColors, rightColors: darkColors },
};

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const [settings, updateSettings] = useSettings();

  return (
    <Section title={t('appearance.title')}>
      <Panel role="radiogroup" style={styles.options}>
        {THEME_SETTINGS.map(theme => (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={theme === settings.theme}
            style={styles.option}
            onPress={() => updateSettings({ theme })}
          >
            <View style={[styles.ring, theme === settings.theme && styles.selectedRing]}>
              <ThemePreview {...PREVIEW_COLORS[theme]} />
            </View>
            <Text
              variant="label"
              color={theme === settings.theme ? 'primary' : 'mutedText'}
              style={styles.label}
            >
              {t(`appearance.${theme}`)}
            </Text>
          </Touchable>
        ))}
      </Panel>
    </Section>
  );
}

const useStyles = defineStyles(colors => ({
  options: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  option: { flex: 1, maxWidth: 140, gap: spacing.xxs },
  ring: { padding: 2, borderRadius: radii.lg, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  label: { textAlign: 'center' },
}));
