import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const POINTS = [
  { key: 'count', icon: 'lightbulb-fill' },
  { key: 'match', icon: 'forum' },
  { key: 'undo', icon: 'undo' },
] as const;

interface SimilarIdeaSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

/** Explains, before a user's first tap, that it can open a chat under their name. */
export function SimilarIdeaSheet({ onConfirm, onClose }: SimilarIdeaSheetProps): ReactElement {
  const { t } = useTranslation('similarIdea');
  return (
    <Sheet isOpen title={t('action')} onClose={onClose}>
      {POINTS.map(({ key, icon }) => (
        <Row key={key} gap="lg" align="flex-start">
          <IconAvatar icon={icon} hue="amber" />
          <Column grow gap="none">
            <Text variant="rowTitle">{t(`explanation.${key}.title`)}</Text>
            <Text variant="secondary">{t(`explanation.${key}.message`)}</Text>
          </Column>
        </Row>
      ))}
      <Column gap="sm">
        <Button label={t('explanation.confirm')} onPress={onConfirm} />
        <Button label={t('explanation.cancel')} variant="text" size="small" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
