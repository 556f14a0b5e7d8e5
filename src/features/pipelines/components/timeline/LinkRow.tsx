import { StyleSheet } from 'react-native';
import { Icon, Text, type IconSource } from '../../../../shared/ui';
import { TimelineRowFrame, type RowPosition } from './TimelineRowFrame';

interface LinkRowProps {
  label: string;
  icon: IconSource;
  position: RowPosition;
  onPress: () => void;
}

export function LinkRow({ label, icon, ...frameProps }: LinkRowProps) {
  return (
    <TimelineRowFrame icon={<Icon source={icon} size={18} color="primary" />} {...frameProps}>
      <Text variant="label" color="primary" style={styles.label}>
        {label}
      </Text>
    </TimelineRowFrame>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
