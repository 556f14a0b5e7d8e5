import browserIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { apiPath, getWebUrl } from '../../../shared/api';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Button, Divider, Panel, Section, showErrorToast, Text } from '../../../shared/ui';

const TOKEN_GUIDE_URL =
  'https://learn.microsoft.com/azure/devops/organizations/accounts/use-personal-access-tokens-to-authenticate';

/** As the service's "New token" form shows them. That form is not translated. */
const REQUIRED_SCOPES = [
  { name: 'Work Items', access: 'Read & write' },
  { name: 'Code', access: 'Read & write' },
  { name: 'Build', access: 'Read & execute' },
  { name: 'Project and Team', access: 'Read' },
  { name: 'User Profile', access: 'Read' },
];

/** Lists the scopes that a token needs, and links to the page that creates one. */
export function TokenScopes({ organization }: { organization: string | null }) {
  const { t } = useTranslation('accounts');
  const { urlHandler } = useServices();

  function handleCreateToken() {
    const url = organization
      ? getWebUrl(organization, apiPath`/_usersSettings/tokens`)
      : TOKEN_GUIDE_URL;
    urlHandler.openUrl(url).catch(showErrorToast);
  }

  return (
    <View style={styles.container}>
      <Section title={t('scopes.title')}>
        <Panel>
          {REQUIRED_SCOPES.map(({ name, access }) => (
            <View key={name} accessible style={styles.scope}>
              <Text variant="label">{name}</Text>
              <Text variant="bodySmall" color="mutedText">
                {access}
              </Text>
            </View>
          ))}
          <Divider />
          <Text variant="bodySmall" color="mutedText">
            {t('scopes.optional')}
          </Text>
          <Button
            label={t('scopes.createToken')}
            icon={browserIcon}
            variant="secondary"
            onPress={handleCreateToken}
          />
        </Panel>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm },
  scope: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
