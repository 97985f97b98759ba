import type { ComponentProps, ReactElement } from 'react';

import { copyText } from '@/components/messages/copyText';
import { Text } from '@/ui/Text';
import { needsRangeIsolation } from '@/ui/Text/isolateNumberRanges';

type TextProps = ComponentProps<typeof Text>;

/**
 * The props that let a user copy `text`. The platform's selection would include the control
 * characters that isolate number ranges, so a long press copies such a `text` whole.
 */
export function getSelectionProps(text: string): TextProps {
  if (!needsRangeIsolation(text)) return { selectable: true };
  // React Native gives a pressable text the link role unless it has another.
  return { accessibilityRole: 'text', onLongPress: () => void copyText(text) };
}

/** A user's text that can be copied. */
export function SelectableText(props: TextProps & { children: string }): ReactElement {
  return <Text {...props} {...getSelectionProps(props.children)} />;
}
