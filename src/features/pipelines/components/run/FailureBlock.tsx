import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../shared/theme';
import { Icon, ListRow } from '../../../../shared/ui';
import type { DisplayStatus } from '../../model/status';
import { StatusIcon } from '../Status';

interface FailureBlockProps {
  title: string;
  caption?: string;
  status?: DisplayStatus;
  /** `ErrorExcerpt` elements. */
  children: ReactNode;
  onPress?: () => void;
}

/** What failed, above its error messages. */
export function FailureBlock({ status = 'failed', children, ...rowProps }: FailureBlockProps) {
  return (
    <View>
      <ListRow
        {...rowProps}
        leading={<StatusIcon status={status} />}
        trailing={rowProps.onPress && <Icon source={chevronIcon} />}
        style={styles.row}
      />
      {Children.toArray(children).length > 0 && <View style={styles.messages}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.ms, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  messages: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
