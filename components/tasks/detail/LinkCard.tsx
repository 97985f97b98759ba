import type { ReactElement } from 'react';

import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { useTheme, type Hue } from '@/ui/theme';

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  hue?: Hue;
  onPress: () => void;
}

export function LinkCard({
  icon,
  title,
  subtitle,
  hue = 'mint',
  onPress,
}: LinkCardProps): ReactElement {
  const { hues } = useTheme();
  return (
    <Card hue={hue} accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress}>
      <ListRow
        compact
        hue={hue}
        title={title}
        subtitle={subtitle}
        leading={<IconAvatar icon={icon} hue={hue} />}
        trailing={<Icon name="chevron_right" color={hues[hue].icon} />}
      />
    </Card>
  );
}
