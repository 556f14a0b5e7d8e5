import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../../shared/api';
import { useAsyncAction } from '../../../shared/hooks';
import { MutationButton, SheetBody, useCloseSheet } from '../../../shared/ui';
import { verifyOrganizationAccess } from '../api/profileRequests';
import type { Account } from '../model/account';
import { parseOrganizationInput } from '../model/signInInput';
import { useSessionManager } from '../session/SessionProvider';
import { OrganizationField } from './OrganizationField';

interface OrganizationNameFormProps {
  account: Account;
  /** Called with a name that the account can open, after the sheet has closed. */
  onSelect: (organizationName: string) => void;
}

/** The content of the sheet that opens an organization which the service does not list. */
export function OrganizationNameForm({ account, onSelect }: OrganizationNameFormProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const { getSession } = useSessionManager();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const organization = parseOrganizationInput(text);

  async function openOrganization() {
    setErrorMessage(organization ? undefined : t('organization.invalid'));
    if (organization) {
      await verifyOrganizationAccess(getSession(account).getClient(organization));
      closeSheet(() => onSelect(organization));
    }
  }

  function handleError(error: unknown) {
    const { kind } = toApiError(error);
    setErrorMessage(
      kind === 'notFound' || kind === 'unauthorized'
        ? t(`organization.${kind}`, { organization })
        : t(`common:errors.${kind}`),
    );
  }

  const { runAction, isPending } = useAsyncAction(openOrganization, handleError);

  return (
    <SheetBody>
      <OrganizationField
        value={text}
        hint={t('picker.nameHint')}
        error={errorMessage}
        enterKeyHint="go"
        onChangeText={setText}
        onSubmitEditing={() => runAction()}
      />
      <MutationButton label={t('picker.open')} isPending={isPending} onPress={runAction} />
    </SheetBody>
  );
}
