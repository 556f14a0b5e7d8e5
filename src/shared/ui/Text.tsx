import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  return <NativeText style={[typography[variant], { color: colors[color] }, style]} {...props} />;
}
