import type { ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { type Hue, useIsLargeText, useTheme } from '@/ui/theme';

interface NoticeProps {
  icon: IconName;
  title?: string;
  /** Text, which may contain `Strong`. */
  children?: ReactNode;
  hue?: Hue;
  variant?: 'filled' | 'outlined';
  action?: ButtonProps;
}

export function Notice({
  icon,
  title,
  children,
  hue = 'mint',
  action,
  // An amber button is too close in tone to a filled amber card.
  variant = hue === 'amber' && action ? 'outlined' : 'filled',
}: NoticeProps): ReactElement {
  const { hues } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card variant={variant} hue={hue}>
      <Row role={hue === 'red' ? 'alert' : undefined} align={children ? 'flex-start' : 'center'}>
        {!isLargeText && <Icon name={icon} size={title ? 26 : 22} color={hues[hue].icon} />}
        <Column grow gap="xs">
          {title ? (
            <Text variant="cardTitle" hue={hue}>
              {title}
            </Text>
          ) : null}
          {children ? <Text hue={hue}>{children}</Text> : null}
        </Column>
      </Row>
      {action && (
        <Button size="small" variant={hue === 'amber' ? 'amber' : 'primary'} {...action} />
      )}
    </Card>
  );
}
