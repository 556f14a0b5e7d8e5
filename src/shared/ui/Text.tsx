import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Limits the font scale of the `Text` inside a container of fixed height. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
