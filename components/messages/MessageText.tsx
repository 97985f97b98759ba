import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { splitLinks } from './splitLinks';

interface MessageTextProps {
  text: string;
  tone: 'default' | 'onPrimary';
  /** A link takes the touch from its bubble, so it has to pass a long press on. */
  onLongPress(): void;
}

export function MessageText({ text, tone, onLongPress }: MessageTextProps): ReactElement {
  return (
    <Text tone={tone}>
      {splitLinks(text).map(({ text: segment, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            tone={tone}
            weight="medium"
            style={styles.link}
            onPress={() => void openExternalUrl(url)}
            onLongPress={onLongPress}
          >
            {segment}
          </Text>
        ) : (
          segment
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
