import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, spacing } from '../theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

function SectionTitle({ title, trailing }: SectionTitleProps) {
  const styles = useStyles();

  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="caption" color="mutedText" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** An uppercase caption above a group of panels. */
export function Section({ children, ...props }: SectionTitleProps & { children: ReactNode }) {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <SectionTitle {...props} />
      {children}
    </View>
  );
}

/** The same caption as a row of a full-width list. */
export function ListSectionHeader(props: SectionTitleProps) {
  const styles = useStyles();

  return (
    <View style={styles.listHeader}>
      <SectionTitle {...props} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  section: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  listHeader: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
}));
