import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../device';
import { useAsyncAction } from '../hooks';
import { Button, type ButtonProps } from './Button';
import { showErrorToast } from './toast';

interface MutationButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Starts the mutation. The button is pending until the returned promise settles. */
  onPress: () => unknown;
  /** Receives a rejection of `onPress`. Defaults to a toast, which an open sheet would cover. */
  onError?: (error: unknown, retryAction: () => void) => void;
}

/** A button that writes to the service. It is disabled offline, and ignores a double tap. */
export function MutationButton({
  onPress,
  onError = showErrorToast,
  ...props
}: MutationButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { runAction, isPending } = useAsyncAction(onPress, onError);

  return (
    <Button
      {...props}
      caption={isOffline ? t('offline') : props.caption}
      disabled={isOffline || props.disabled}
      isPending={isPending || props.isPending}
      onPress={runAction}
    />
  );
}
