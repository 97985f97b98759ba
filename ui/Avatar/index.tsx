import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { type Hue, radii, sizes, useTheme } from '@/ui/theme';

import { getAvatarHue, getInitials } from './identity';

interface AvatarProps {
  /** Selects the hue. `null` shows a gray person icon. */
  id: string | null;
  name: string;
  /** Covers the initials once it has loaded. */
  photo?: ImageSource;
  size?: number;
}

/** Decorative: the name must also appear as text or in the enclosing control's label. */
export function Avatar({ id, name, photo, size = sizes.touchTarget }: AvatarProps): ReactElement {
  const { colors, hues } = useTheme();
  const hue = id === null ? 'gray' : getAvatarHue(id);
  const initials = id === null ? '' : getInitials(name);
  const fontSize = Math.round(size * 0.38);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: hues[hue].selected }]}
    >
      {initials ? (
        <Text
          hue={hue}
          weight="semibold"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.4) }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.6} color={hues[hue].icon} />
      )}
      {photo && (
        <Image
          source={photo}
          cachePolicy="memory-disk"
          recyclingKey={photo.uri}
          accessibilityIgnoresInvertColors
          style={[styles.photo, { borderColor: colors.border }]}
        />
      )}
    </View>
  );
}

interface IconAvatarProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

/** An icon in a tinted circle, for rows and states that are not about a person. */
export function IconAvatar({
  icon,
  hue = 'mint',
  size = sizes.touchTarget,
}: IconAvatarProps): ReactElement {
  const colors = useTheme().hues[hue];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.control }]}
    >
      <Icon name={icon} size={size / 2} color={colors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  // The border outlines a photo with a white background.
  photo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
