import { StyleSheet, View } from 'react-native';
import { defineStyles } from '../theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = defineStyles(colors => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.outline },
}));
