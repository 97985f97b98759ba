import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorScrollArea } from '@/ui/Field/ErrorScrollArea';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { ScreenFooter } from '@/ui/Screen/ScreenFooter';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';
import { useAndroidBack } from '@/ui/useAndroidBack';

import { IsInsideSheetContext } from './context';
import { SheetLayer } from './layers';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface OpenSheetProps {
  title: string;
  /** Keeps `title` for screen readers only. */
  hidesTitle?: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  /** Fills the screen instead of fitting the content, for content whose height changes. */
  fullHeight?: boolean;
  /** Stays below the scrolling content. It requires `fullHeight`. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('dismiss')}
      accessibilityHint={t('dismissHint')}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function OpenSheet({
  title,
  hidesTitle = false,
  onClose,
  fullHeight = false,
  footer,
  children,
}: OpenSheetProps): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  // Without `dismiss`, a modal that unmounts before its opening animation stays in the portal.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useAndroidBack(onClose);

  // The modal also reports a dismissal after it unmounts, by when another sheet may be open.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.gutter}
      enableDynamicSizing={!fullHeight}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={SheetLayer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <ErrorScrollArea
          scrollRef={scrollRef}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          {!hidesTitle && (
            <Row>
              <Text variant="heading" grow>
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel={t('close')} onPress={onClose} />
            </Row>
          )}
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </ErrorScrollArea>
      </BottomSheetScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </BottomSheetModal>
  );
}

/** A bottom sheet. `children` are mounted only while it is open; unmounting animates it closed. */
export function Sheet({
  isOpen,
  ...sheetProps
}: OpenSheetProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
}));
