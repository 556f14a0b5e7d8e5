import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles, radii, spacing } from '../theme';
import { Divider } from './Divider';

export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.frame, styles.padded, style]} {...props} />;
}

/** A panel of full-width rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(child => isValidElement(child));

  return (
    <View style={styles.frame}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.md },
}));
