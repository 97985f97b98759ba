import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { AttachmentImage } from '@/components/messages/AttachmentImage';
import { IconAvatar } from '@/ui/Avatar';
import { sizes } from '@/ui/theme';

/** The image covers the icon once it has loaded. */
export function FileThumbnail({ attachment }: { attachment: Schemas['Attachment'] }): ReactElement {
  return (
    <View aria-hidden>
      <IconAvatar icon="image" />
      <AttachmentImage attachment={attachment} resolution="thumbnail" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, borderRadius: sizes.touchTarget / 4 },
});
