import hideIcon from '@iconify-icons/material-symbols/visibility-off-outline-rounded';
import showIcon from '@iconify-icons/material-symbols/visibility-outline-rounded';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { isTransientError } from '../../../shared/api';
import { ErrorNotice, IconButton, MutationButton, TextField } from '../../../shared/ui';
import { useTokenForm } from '../hooks/useTokenForm';
import { OrganizationField } from './OrganizationField';
import { TokenScopes } from './TokenScopes';

export function TokenForm({ initialOrganization }: { initialOrganization?: string }) {
  const { t } = useTranslation('accounts');
  const { values, errors, organization, isPending, setValue, submitForm } =
    useTokenForm(initialOrganization);
  const [isTokenVisible, setIsTokenVisible] = useState(false);
  const tokenInputRef = useRef<TextInput>(null);

  return (
    <>
      <OrganizationField
        value={values.organization}
        error={errors.organization}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={text => setValue('organization', text)}
        onSubmitEditing={() => tokenInputRef.current?.focus()}
      />
      <TextField
        ref={tokenInputRef}
        label={t('token.label')}
        placeholder={t('token.placeholder')}
        hint={t('token.hint')}
        value={values.token}
        error={errors.token}
        secureTextEntry={!isTokenVisible}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          <IconButton
            icon={isTokenVisible ? hideIcon : showIcon}
            label={isTokenVisible ? t('token.hide') : t('token.show')}
            color="mutedText"
            onPress={() => setIsTokenVisible(!isTokenVisible)}
          />
        }
        onChangeText={text => setValue('token', text)}
        onSubmitEditing={() => submitForm()}
      />
      {errors.request && (
        <ErrorNotice
          error={errors.request}
          onRetry={isTransientError(errors.request) ? submitForm : undefined}
        />
      )}
      <MutationButton label={t('signIn')} isPending={isPending} onPress={submitForm} />
      <TokenScopes organization={organization} />
    </>
  );
}
