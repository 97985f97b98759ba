import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { getSelectionProps } from './SelectableText';
import { splitLinks } from './splitLinks';

interface LinkedTextProps extends Pick<
  ComponentProps<typeof Text>,
  'variant' | 'tone' | 'hue' | 'grow' | 'selectable' | 'numberOfLines'
> {
  children: string;
  /** A link takes the touch from a pressable parent, so it has to pass a long press on. */
  onLinkLongPress?(): void;
}

/** A user's text, whose web addresses, email addresses and DOIs can be tapped. */
export function LinkedText({
  children,
  selectable,
  onLinkLongPress,
  ...textProps
}: LinkedTextProps): ReactElement {
  const { variant, tone, hue } = textProps;
  return (
    <Text {...textProps} {...(selectable && getSelectionProps(children))}>
      {splitLinks(children).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            tone={tone}
            hue={hue}
            weight="medium"
            style={styles.link}
            onPress={() => void openExternalUrl(url)}
            onLongPress={onLinkLongPress}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
