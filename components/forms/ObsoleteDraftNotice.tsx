import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/messages/copyText';
import type common from '@/locales/en/common.json';
import { deleteDraft, useDraft, type DraftId } from '@/stores/drafts';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { useDraftExpiry } from './useDraftExpiry';
import { useObsoleteDraftCleanup } from './useObsoleteDraftCleanup';

interface ObsoleteDraftNoticeProps {
  draftId: DraftId;
  kind: keyof (typeof common)['drafts']['obsolete'];
  /** The names of the form's text fields. */
  fieldNames: string[];
  /** What the server holds from this form. A field with one of these texts was sent. */
  sentTexts?: (string | null | undefined)[];
}

/** Shows the unsent text of a draft whose form can no longer be opened. A draft without any is deleted. */
export function ObsoleteDraftNotice({
  draftId,
  kind,
  fieldNames,
  sentTexts = [],
}: ObsoleteDraftNoticeProps): ReactElement | null {
  const { t } = useTranslation(['common', 'messages']);
  const draft = useDraft(draftId);
  const text = fieldNames
    .map((name) => String(draft?.values[name] ?? '').trim())
    .filter((fieldText) => fieldText !== '' && !sentTexts.includes(fieldText))
    .join('\n\n');
  const hasUnsentText = text !== '';
  useObsoleteDraftCleanup(draftId, !hasUnsentText);
  useDraftExpiry(draftId, hasUnsentText);
  if (!hasUnsentText) return null;

  return (
    <Card>
      <IconLine icon="draft">{t(`drafts.obsolete.${kind}`)}</IconLine>
      <Text selectable>{text}</Text>
      <Row wrap>
        <Button
          size="small"
          variant="secondary"
          icon="content_copy"
          label={t('messages:actions.copy')}
          onPress={() => void copyText(text)}
        />
        <Button
          size="small"
          variant="text"
          label={t('drafts.discard')}
          onPress={() => deleteDraft(draftId)}
        />
      </Row>
    </Card>
  );
}
