import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/hooks';
import { Screen, Tabs } from '../../../shared/ui';
import { OrganizationSwitcher, SettingsButton, SwitcherSheet } from '../../accounts';
import { InboxList, useInboxCount } from '../../inbox';
import { ProjectSearch } from '../components/ProjectSearch';

export function ProjectsScreen() {
  const { t } = useTranslation(['projects', 'inbox']);
  const [tab, setTab] = useState<'projects' | 'inbox'>('projects');
  const switcherSheet = useDisclosure();
  const inboxCount = useInboxCount();

  return (
    <Screen
      title={t('title')}
      headerTitle={<OrganizationSwitcher onPress={switcherSheet.open} />}
      headerRight={<SettingsButton />}
    >
      <Tabs
        tabs={[
          { value: 'projects', label: t('title') },
          { value: 'inbox', label: t('inbox:title'), count: inboxCount },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'projects' ? <ProjectSearch /> : <InboxList />}
      {switcherSheet.isOpen && <SwitcherSheet onClose={switcherSheet.close} />}
    </Screen>
  );
}
