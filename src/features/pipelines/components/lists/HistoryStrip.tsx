import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../../shared/theme';
import { HISTORY_LENGTH } from '../../api/pipelinesApi';
import type { DisplayStatus } from '../../model/status';
import { getStatusColorName } from '../Status';

/** One bar per run, newest on the right. A failure is taller, so it does not rely on color. */
export function HistoryStrip({ statuses }: { statuses: DisplayStatus[] }) {
  const { colors } = useTheme();
  const slots = Array.from({ length: HISTORY_LENGTH }, (_, index) =>
    statuses.at(index - HISTORY_LENGTH),
  );

  return (
    <View style={styles.strip}>
      {slots.map((status, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            status === 'failed' && styles.failedBar,
            { backgroundColor: colors[status ? getStatusColorName(status) : 'outline'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 20, flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 4, height: 12, borderRadius: 2 },
  failedBar: { height: 20 },
});
