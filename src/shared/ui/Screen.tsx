import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../navigation/routes';
import { defineStyles } from '../theme';
import { BottomInsetContext } from './bottomInset';
import { HeaderTitle } from './HeaderTitle';
import { OfflineBanner } from './OfflineBanner';
import { MaxFontScaleContext } from './Text';

/** The native header has a fixed height. */
const MAX_HEADER_FONT_SCALE = 1.15;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle in the header. */
  headerTitle?: ReactNode;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Pinned to the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set when `children` end in a tab bar, which applies the bottom inset itself. */
  hasTabBar?: boolean;
  children: ReactNode;
}

function createHeaderRenderer(content: ReactNode) {
  return content
    ? () => <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{content}</MaxFontScaleContext>
    : undefined;
}

/** The frame of a stack screen: header, offline banner, safe areas and keyboard avoidance. */
export function Screen({
  title,
  subtitle,
  headerTitle,
  headerLeft,
  headerRight,
  footer,
  hasTabBar,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: createHeaderRenderer(
        headerTitle ?? <HeaderTitle title={title} subtitle={subtitle} />,
      ),
      headerLeft: createHeaderRenderer(headerLeft),
      headerRight: createHeaderRenderer(headerRight),
    });
  }, [navigation, title, subtitle, headerTitle, headerLeft, headerRight]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the home indicator, whose inset the content has already applied.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <OfflineBanner />
      <BottomInsetContext value={footer || hasTabBar ? 0 : insets.bottom}>
        <View style={[styles.content, sideInsets]}>{children}</View>
      </BottomInsetContext>
      {footer ? (
        <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
