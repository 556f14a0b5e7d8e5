import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOpenLink } from '../../../shared/navigation/LinkContext';
import { parseLink } from '../../../shared/navigation/parseLink';
import { SearchField, Toolbar } from '../../../shared/ui';
import { LinkResultRow } from '../../links';
import { ProjectList } from './ProjectList';

/** Filters the projects by name, or opens the link that the field holds. */
export function ProjectSearch() {
  const { t } = useTranslation('projects');
  const openLink = useOpenLink();
  const [searchText, setSearchText] = useState('');
  const linkTarget = parseLink(searchText);

  function submitLink(link: string) {
    setSearchText('');
    Keyboard.dismiss();
    openLink(link);
  }

  function handleChangeText(text: string) {
    // Only a paste puts a whole link into an empty field. A typed "#1" may be the start of "#123".
    if (searchText === '' && parseLink(text)) {
      submitLink(text);
    } else {
      setSearchText(text);
    }
  }

  return (
    <>
      <Toolbar>
        <SearchField
          label={t('search')}
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={handleChangeText}
          onSubmitEditing={() => linkTarget && submitLink(searchText)}
        />
      </Toolbar>
      {linkTarget ? (
        <LinkResultRow target={linkTarget} onPress={() => submitLink(searchText)} />
      ) : (
        <ProjectList searchText={searchText} onClearSearch={() => setSearchText('')} />
      )}
    </>
  );
}
