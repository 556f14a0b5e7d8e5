import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTransientError } from '../api';
import { useAsyncAction, useIsMountedRef } from '../hooks';
import { useStackNavigation } from '../navigation/routes';
import { spacing } from '../theme';
import { Button } from './Button';
import { MutationButton } from './MutationButton';
import { ErrorNotice } from './Notice';
import { Sheet, SheetBody, useCloseSheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { showErrorToast } from './toast';

interface ConfirmSheetProps<Result> extends SheetProps {
  /** Names the object and the consequence. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Set for an action that does not call the service, and so works offline. */
  isLocal?: boolean;
  /** Also hides the last attempt's error. `children` say why the action is unavailable. */
  disabled?: boolean;
  /** Extra fields above the buttons. */
  children?: ReactNode;
  /** Performs the action. If it rejects, the sheet stays open and shows the error. */
  onConfirm: () => Result | Promise<Result>;
  /** Called after a successful action, once the sheet has closed. Navigate or toast here. */
  onConfirmed?: (result: Result) => void;
}

function Confirmation<Result>(props: ConfirmSheetProps<Result>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const closeSheet = useCloseSheet();
  const [error, setError] = useState<unknown>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const isMountedRef = useIsMountedRef();
  const ConfirmButton = props.isLocal ? Button : MutationButton;

  async function confirmAction() {
    setError(undefined);
    const result = await props.onConfirm();
    setIsConfirmed(true);
    // The user can dismiss the sheet while the action is pending.
    if (isMountedRef.current) {
      closeSheet(() => props.onConfirmed?.(result));
    } else if (navigation.isFocused()) {
      props.onConfirmed?.(result);
    }
  }

  const { runAction, isPending } = useAsyncAction(confirmAction, failure =>
    isMountedRef.current ? setError(failure) : showErrorToast(failure),
  );

  return (
    <SheetBody>
      {props.message ? <Text color="mutedText">{props.message}</Text> : null}
      {props.children}
      {error !== undefined && !props.disabled && (
        <ErrorNotice error={error} onRetry={isTransientError(error) ? runAction : undefined} />
      )}
      <View style={styles.buttons}>
        <ConfirmButton
          label={props.confirmLabel}
          variant={props.isDestructive ? 'destructive' : 'primary'}
          disabled={props.disabled}
          isPending={isPending || isConfirmed}
          onPress={runAction}
        />
        <Button label={props.cancelLabel ?? t('cancel')} variant="secondary" onPress={closeSheet} />
      </View>
    </SheetBody>
  );
}

export function ConfirmSheet<Result>(props: ConfirmSheetProps<Result>) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
