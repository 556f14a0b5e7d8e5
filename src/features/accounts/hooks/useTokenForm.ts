import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError, type ApiError } from '../../../shared/api';
import { useAsyncAction } from '../../../shared/hooks';
import { parseOrganizationInput, parseTokenInput } from '../model/signInInput';
import { useSessionManager } from '../session/SessionProvider';

interface TokenFormErrors {
  organization?: string;
  token?: string;
  /** A failure that belongs to neither field. */
  request?: ApiError;
}

export function useTokenForm(initialOrganization = '') {
  const { t } = useTranslation(['accounts', 'common']);
  const { signInWithPat } = useSessionManager();
  const [values, setValues] = useState({ organization: initialOrganization, token: '' });
  const [errors, setErrors] = useState<TokenFormErrors>({});
  const organization = parseOrganizationInput(values.organization);
  const token = parseTokenInput(values.token);

  function setValue(field: keyof typeof values, value: string) {
    setValues(current => ({ ...current, [field]: value }));
    setErrors(current => ({ ...current, [field]: undefined }));
  }

  async function submitForm() {
    const tokenError = values.token.trim() ? t('token.malformed') : t('token.required');
    setErrors({
      organization: organization ? undefined : t('organization.invalid'),
      token: token ? undefined : tokenError,
    });
    if (organization && token) {
      await signInWithPat({ organization, token });
    }
  }

  function handleError(failure: unknown) {
    const error = toApiError(failure);
    if (error.kind === 'notFound') {
      setErrors({ organization: t('organization.notFound', { organization }) });
    } else if (error.kind === 'unauthorized' && !error.missingScope) {
      setErrors({ token: t('common:errors.unauthorized') });
    } else {
      setErrors({ request: error });
    }
  }

  const { runAction, isPending } = useAsyncAction(submitForm, handleError);
  return { values, errors, organization, isPending, setValue, submitForm: runAction };
}
