import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

/** The width that the buttons on both sides of the title can take. */
const BUTTONS_WIDTH_DP = 160;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
}

export function HeaderTitle({ title, subtitle }: HeaderTitleProps) {
  const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH_DP;
  const lineProps = { numberOfLines: 1, style: styles.line };

  return (
    <View style={{ maxWidth }}>
      <Text role="heading" variant="heading" {...lineProps}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="mutedText" {...lineProps}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'center' },
});
