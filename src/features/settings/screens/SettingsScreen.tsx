import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Screen, ScrollContent } from '../../../shared/ui';
import { AboutSection } from '../components/AboutSection';
import { AccountsSection, OrganizationSection } from '../components/AccountSections';
import { AppearanceSection } from '../components/AppearanceSection';
import { DiagnosticsSection } from '../components/DiagnosticsSection';
import { InboxSection } from '../components/InboxSection';
import { LanguageSection } from '../components/LanguageSection';
import { StorageSection } from '../components/StorageSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('title')}>
      <ScrollContent contentContainerStyle={styles.content}>
        <AccountsSection />
        <OrganizationSection />
        <AppearanceSection />
        <LanguageSection />
        <InboxSection />
        <DiagnosticsSection />
        <StorageSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
