import type { ReactElement } from 'react';

import { AgreementChangeRow, type AgreementChange } from '@/components/agreement/AgreementRow';
import { useAnnouncement } from '@/ui/accessibility/useAnnouncement';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

interface ChangesCardProps {
  title: string;
  message?: string;
  changes: AgreementChange[];
  action: ButtonProps | undefined;
}

export function ChangesCard({ title, message, changes, action }: ChangesCardProps): ReactElement {
  const { hues } = useTheme();
  useAnnouncement(title);
  return (
    <Card hue="amber" testID="changes-card">
      <Row gap="sm">
        <Icon name="edit_note" color={hues.amber.icon} />
        <Text variant="rowTitle" hue="amber" grow>
          {title}
        </Text>
      </Row>
      {changes.map((change) => (
        <AgreementChangeRow key={change.label} {...change} />
      ))}
      {message && (
        <Text variant="secondary" hue="amber">
          {message}
        </Text>
      )}
      {action && <Button size="small" variant="amber" {...action} />}
    </Card>
  );
}
