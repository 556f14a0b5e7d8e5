import unassignedIcon from '@iconify-icons/material-symbols/person-off-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, type Identity } from '../../../shared/api';
import { useAsyncAction } from '../../../shared/hooks';
import {
  Avatar,
  IconTile,
  OptionSheet,
  showErrorToast,
  type Option,
  type SheetProps,
} from '../../../shared/ui';
import { usePeopleSearch } from '../hooks/usePeopleSearch';
import { useResolveIdentityId } from '../hooks/useResolveIdentityId';
import { deduplicatePeople, getPersonKey } from '../model/people';

interface IdentityPickerSheetProps extends SheetProps {
  /** Its members are listed before any search. A name or a GUID. */
  project: string;
  selectedIdentity?: Identity | null;
  /** Disables the options offline. */
  isMutation?: boolean;
  /**
   * Set when the caller sends the person's `id`. A search result lacks it, so `onSelect` then waits
   * for one more request. Without this, only the names and the image are valid.
   */
  needsIdentityId?: boolean;
  onSelect: (identity: Identity) => void;
  /** Adds an Unassigned option. */
  onUnassign?: () => void;
}

export function IdentityPickerSheet(props: IdentityPickerSheetProps) {
  const { project, selectedIdentity, needsIdentityId, onSelect, onUnassign, ...sheetProps } = props;
  const { t } = useTranslation('people');
  const currentUser = useCurrentUser();
  const resolveIdentityId = useResolveIdentityId();
  const [searchText, setSearchText] = useState('');
  const search = usePeopleSearch(project, searchText);
  const people = deduplicatePeople(search.people.concat(selectedIdentity ?? []));

  const searchResultKeys = search.searchResults.map(getPersonKey);
  const personOptions = people.map((person): Option<string | null> => ({
    value: getPersonKey(person),
    label: person.displayName,
    caption:
      person.id === currentUser?.id
        ? t('currentUser', { uniqueName: person.uniqueName })
        : person.uniqueName,
    leading: <Avatar identity={person} />,
    isSearchResult: searchResultKeys.includes(getPersonKey(person)),
  }));
  const unassignedOption = {
    value: null,
    label: t('unassigned'),
    leading: <IconTile icon={unassignedIcon} />,
  };

  async function selectPerson(personKey: string | null) {
    const person = people.find(candidate => getPersonKey(candidate) === personKey);
    if (!person) {
      onUnassign?.();
    } else if (needsIdentityId) {
      onSelect({ ...person, id: await resolveIdentityId(person.id) });
    } else {
      onSelect(person);
    }
  }

  const { runAction: handleSelect } = useAsyncAction(selectPerson, showErrorToast);

  return (
    <OptionSheet
      {...sheetProps}
      options={onUnassign ? personOptions.toSpliced(1, 0, unassignedOption) : personOptions}
      query={search.query}
      selectedValue={selectedIdentity ? getPersonKey(selectedIdentity) : null}
      onSearch={setSearchText}
      onSelect={handleSelect}
    />
  );
}
