import { type ReactElement, type ReactNode, type Ref, useRef, useState } from 'react';
import {
  RefreshControl,
  ScrollView,
  type ScrollViewInstance,
  View,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/ui/accessibility/useAnnouncement';
import { ErrorScrollArea } from '@/ui/Field/ErrorScrollArea';
import { Text } from '@/ui/Text';
import { createStyles, spacing, useIsNarrowScreen, useTheme } from '@/ui/theme';

import { CARET_CLEARANCE, SetCaretClearanceContext } from './caretClearance';
import { ScreenFooter } from './ScreenFooter';
import {
  ScreenHeader,
  type ScreenHeaderProps,
  ScreenTitle,
  type ScreenTitleProps,
} from './ScreenHeader';

export { ScreenFooter, ScreenTitle };

export interface ScreenProps extends ScreenHeaderProps, ScreenTitleProps {
  footer?: ReactNode;
  children?: ReactNode;
}

/** Returns the `contentContainerStyle` of a list: the gutter and the bottom safe area. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.gutter,
  };
}

function ScreenFrame({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={headerProps.onBack ?? headerProps.onClose}
      style={[
        styles.frame,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

interface FixedScreenProps extends ScreenProps {
  /** Controls that stay above the content, such as a `SegmentedControl`. */
  toolbar?: ReactNode;
  /** Gives `children` the gutter. A list takes `useListContentStyle` instead. */
  padded?: boolean;
  /** Shrinks the content and lifts the footer while the keyboard is open. */
  avoidsKeyboard?: boolean;
}

/**
 * A screen that does not scroll by itself, usually around a list. Without a back or close button,
 * as on a tab, the title shares the top row with `actions`.
 */
export function Screen({
  title,
  overline,
  subtitle,
  toolbar,
  padded = false,
  avoidsKeyboard = false,
  footer,
  children,
  ...headerProps
}: FixedScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const hasInlineTitle = Boolean(title) && !headerProps.onBack && !headerProps.onClose;
  const stackedTitle = hasInlineTitle ? undefined : title;
  const inlineTitle = (
    // Any larger, "Collaborations" does not fit beside the buttons.
    <Text
      variant={isNarrow ? 'heading' : 'title'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
    >
      {title}
    </Text>
  );
  const body = (
    <>
      <View style={[styles.fill, padded && styles.gutter]}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
  return (
    <ScreenFrame
      {...headerProps}
      headerContent={hasInlineTitle ? inlineTitle : headerProps.headerContent}
    >
      {stackedTitle || toolbar ? (
        <View style={styles.toolbar}>
          <ScreenTitle title={stackedTitle} overline={overline} subtitle={subtitle} />
          {toolbar}
        </View>
      ) : null}
      {avoidsKeyboard ? (
        // The frame fills the window, so the layout position is already the window position.
        // `automaticOffset` would measure during the opening transition and include its transform.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? -insets.bottom : 0}
          style={styles.fill}
        >
          {body}
        </KeyboardAvoidingView>
      ) : (
        body
      )}
    </ScreenFrame>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
}

/** A screen whose title and `children` scroll below the top row. */
export function ScrollScreen({
  title,
  overline,
  subtitle,
  footer,
  onRefresh,
  isRefreshing = false,
  scrollRef,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  return (
    <ScreenFrame {...headerProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.control}
            />
          )
        }
      >
        <ScreenTitle title={title} overline={overline} subtitle={subtitle} />
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

interface FormScreenProps extends ScreenProps {
  /** Identifies a wizard step. Each step starts scrolled to the top and announces its title. */
  contentKey?: string | number;
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  title,
  overline,
  subtitle,
  footer,
  contentKey,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useListContentStyle();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [caretClearance, setCaretClearance] = useState(CARET_CLEARANCE);
  useAnnouncement(contentKey === undefined ? undefined : title);
  return (
    <ScreenFrame {...headerProps}>
      <KeyboardAwareScrollView
        key={contentKey}
        ref={scrollRef}
        bottomOffset={Math.max(footerHeight - insets.bottom, 0) + caretClearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <ErrorScrollArea scrollRef={scrollRef} style={styles.formContent}>
          <ScreenTitle title={title} overline={overline} subtitle={subtitle} />
          <SetCaretClearanceContext value={setCaretClearance}>{children}</SetCaretClearanceContext>
        </ErrorScrollArea>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  toolbar: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  content: { flexGrow: 1, gap: spacing.lg },
  formContent: { flexGrow: 1, gap: spacing.gutter },
}));
