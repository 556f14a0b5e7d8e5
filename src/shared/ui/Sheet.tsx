import closeIcon from '@iconify-icons/material-symbols/close-rounded';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useDebouncedValue } from '../hooks';
import { defineStyles, radii, spacing } from '../theme';
import { createRequiredContext } from '../utils/createRequiredContext';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollViews';
import { Text } from './Text';

/** Slides the sheet out, unmounts it through `onClose`, and then calls `onClosed`. */
type CloseSheet = (onClosed?: () => void) => void;

const [CloseSheetContext, useCloseSheet] = createRequiredContext<CloseSheet>('CloseSheetContext');
export { useCloseSheet };

export interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
}

/** A bottom sheet that opens when it mounts: `{isOpen && <Sheet onClose={close} />}`. */
export function Sheet({ title, onClose, children }: SheetProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  const onClosedRef = useRef<() => void>(undefined);
  // The library positions the sheet when its size changes, and during a rotation it still has the
  // old window height. Changing the size again afterwards makes it use the new one.
  const { height: windowHeight } = useWindowDimensions();
  const isRotating = useDebouncedValue(windowHeight) !== windowHeight;

  useEffect(() => sheetRef.current?.show(), []);

  const closeSheet: CloseSheet = onClosed => {
    onClosedRef.current = onClosed;
    sheetRef.current?.hide();
  };

  function handleHidden() {
    onClose();
    // iOS cannot present a picker or another sheet until this sheet's modal has been removed.
    requestAnimationFrame(() => onClosedRef.current?.());
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      defaultOverlayOpacity={0.45}
      // The backdrop has no label. Screen readers use the Close button.
      backdropProps={{ accessible: false }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onClose={handleHidden}
    >
      <View style={[styles.header, isRotating && styles.rotatingHeader]}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={closeIcon} label={t('close')} color="mutedText" onPress={closeSheet} />
      </View>
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
    </ActionSheet>
  );
}

interface SheetBodyProps {
  /** Drops the padding, for rows that span the sheet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The scrolling content of a sheet. */
export function SheetBody({ isFullWidth, children }: SheetBodyProps) {
  const styles = useStyles();

  return (
    <SheetScrollView keyboardShouldPersistTaps="handled">
      <View style={isFullWidth ? styles.fullWidthBody : styles.body}>{children}</View>
    </SheetScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  sheet: {
    maxWidth: 560,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    // In the dark theme, the dimmed screen alone does not set the sheet apart.
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, height: 4, marginTop: spacing.sm, backgroundColor: colors.outline },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
  },
  rotatingHeader: { marginTop: 1 },
  title: { flex: 1, marginVertical: spacing.ms },
  body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xxs },
  fullWidthBody: { paddingBottom: spacing.sm },
}));
