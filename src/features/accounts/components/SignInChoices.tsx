import tokenIcon from '@iconify-icons/material-symbols/key-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Button, Panel, ScrollContent, Text } from '../../../shared/ui';
import { OAuthSignInButton } from './OAuthSignInButton';
import { WelcomeIllustration } from './WelcomeIllustration';

interface SignInChoicesProps {
  /** Omit it below a header. */
  title?: string;
  description: string;
}

/** The content of Welcome and Add account. In landscape its two halves sit side by side. */
export function SignInChoices({ title, description }: SignInChoicesProps) {
  const { t } = useTranslation('accounts');
  const navigation = useStackNavigation();
  const { oauthClient } = useServices();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <ScrollContent contentContainerStyle={[styles.content, isLandscape && styles.columns]}>
      <View style={[styles.introduction, isLandscape && styles.column]}>
        <View style={styles.illustration}>
          <WelcomeIllustration />
        </View>
        {title ? (
          <Text role="heading" variant="display">
            {title}
          </Text>
        ) : null}
        <Text color="mutedText" style={styles.description}>
          {description}
        </Text>
      </View>
      <View style={[styles.actions, isLandscape && styles.column]}>
        <Panel style={styles.panel}>
          <OAuthSignInButton />
          <Button
            label={t('useToken')}
            icon={tokenIcon}
            variant={oauthClient.isConfigured ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('TokenSignIn')}
          />
          <Text variant="bodySmall" color="mutedText" style={styles.note}>
            {t('welcome.hint')}
          </Text>
        </Panel>
        <Text variant="caption" color="mutedText" style={styles.note}>
          {t('nonAffiliation')}
        </Text>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  columns: { flexDirection: 'row' },
  column: { flexGrow: 1, flexBasis: 0, maxWidth: 380 },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  illustration: { marginBottom: spacing.lg },
  description: { maxWidth: 300, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 420, gap: spacing.lg },
  panel: { padding: spacing.lg },
  note: { textAlign: 'center' },
});
