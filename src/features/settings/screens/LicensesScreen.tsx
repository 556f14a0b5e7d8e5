import browserIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/services';
import {
  Icon,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  showErrorToast,
  Text,
} from '../../../shared/ui';

const OPEN_FONT_LICENSE = { name: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' };
const APACHE_LICENSE = {
  name: 'Apache License 2.0',
  url: 'https://www.apache.org/licenses/LICENSE-2.0',
};

const ASSETS = [
  { name: 'Inter', copyright: '© 2020 The Inter Project Authors', license: OPEN_FONT_LICENSE },
  {
    name: 'JetBrains Mono',
    copyright: '© 2020 The JetBrains Mono Project Authors',
    license: OPEN_FONT_LICENSE,
  },
  { name: 'Material Symbols', copyright: '© Google LLC', license: APACHE_LICENSE },
];

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  const { urlHandler } = useServices();

  function openLicense(url: string) {
    urlHandler.openUrl(url).catch(showErrorToast);
  }

  return (
    <Screen title={t('licenses.title')}>
      <ScrollContent>
        <Section title={t('licenses.assets')}>
          <RowGroup>
            {ASSETS.map(({ name, copyright, license }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                caption={copyright}
                trailing={<Icon source={browserIcon} />}
                onPress={() => openLicense(license.url)}
              >
                <Text variant="caption" color="primary">
                  {license.name}
                </Text>
              </ListRow>
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
