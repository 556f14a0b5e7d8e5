import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../hooks';
import { useTheme } from '../theme';
import { showErrorToast } from './toast';

/** Returns a `refreshControl` that spins only for a pull, not for a poll or a background refetch. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(() => onRefresh?.(), showErrorToast);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isPending}
        tintColor={colors.mutedText}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={runAction}
      />
    )
  );
}
