import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/messages/copyText';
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
  kind: 'proposalEdit' | 'milestone' | 'amendment' | 'cancellation' | 'statement';
  /** The names of the form's text fields. */
  fieldNames: string[];
  /** What the server holds from this form. A draft with the same text was sent. */
  sentText?: string | null;
}

/** Shows the text of a draft whose form can no longer be opened. A draft without any is deleted. */
export function ObsoleteDraftNotice({
  draftId,
  kind,
  fieldNames,
  sentText,
}: ObsoleteDraftNoticeProps): ReactElement | null {
  const { t } = useTranslation(['common', 'messages']);
  const draft = useDraft(draftId);
  const text = fieldNames
    .map((name) => String(draft?.values[name] ?? '').trim())
    .filter(Boolean)
    .join('\n\n');
  const hasUnsentText = text !== '' && text !== sentText;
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
