import browserIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { apiPath, getWebUrl } from '../../../shared/api';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Icon, ListRow, RowGroup, Section, showErrorToast, Text } from '../../../shared/ui';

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

const OPTIONAL_SCOPES = [
  { name: 'Graph', access: 'Read' },
  { name: 'Identity', access: 'Read' },
  { name: 'Pipeline Resources', access: 'Use' },
  { name: 'Release', access: 'Read, write, execute & manage' },
  { name: 'Test Management', access: 'Read & write' },
];

function getTokenPageUrl(organization: string | null): string {
  return organization ? getWebUrl(organization, apiPath`/_usersSettings/tokens`) : TOKEN_GUIDE_URL;
}

interface ScopeListProps {
  title: string;
  description?: string;
  scopes: typeof REQUIRED_SCOPES;
}

function ScopeList({ title, description, scopes }: ScopeListProps) {
  return (
    <View style={styles.list}>
      <Section title={title}>
        {scopes.map(({ name, access }) => (
          <View key={name} accessible style={styles.scope}>
            <Text variant="label">{name}</Text>
            <Text variant="bodySmall" color="mutedText">
              {access}
            </Text>
          </View>
        ))}
        {description ? (
          <Text variant="caption" color="mutedText">
            {description}
          </Text>
        ) : null}
      </Section>
    </View>
  );
}

/** Links to the page that creates a token, and lists the scopes to select there. */
export function TokenScopes({ organization }: { organization: string | null }) {
  const { t } = useTranslation('accounts');
  const { urlHandler } = useServices();

  function handleCreateToken() {
    urlHandler.openUrl(getTokenPageUrl(organization)).catch(showErrorToast);
  }

  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          role="link"
          aria-label={t('scopes.createToken')}
          title={t('scopes.createToken')}
          titleColor="primary"
          caption={t('scopes.instruction')}
          trailing={<Icon source={browserIcon} color="primary" />}
          onPress={handleCreateToken}
        />
        <ScopeList title={t('scopes.required')} scopes={REQUIRED_SCOPES} />
        <ScopeList
          title={t('scopes.optional')}
          description={t('scopes.optionalDescription')}
          scopes={OPTIONAL_SCOPES}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  scope: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
