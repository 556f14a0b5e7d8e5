import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Icon, ListRow, Text } from '../../../shared/ui';

interface SettingRowProps {
  label: string;
  value?: string;
  onPress: () => void;
}

/** A row that shows a setting's value, and opens the screen or sheet that changes it. */
export function SettingRow({ label, value, onPress }: SettingRowProps) {
  return (
    <ListRow
      aria-label={label}
      aria-valuetext={value}
      title={label}
      titleVariant="body"
      trailing={
        <View style={styles.trailing}>
          <Text color="mutedText" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
          <Icon source={chevronIcon} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  value: { flexShrink: 1, textAlign: 'right' },
});
