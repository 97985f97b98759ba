import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDraftStore, type DraftId } from '@/stores/drafts';
import { Button, type ButtonProps } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { IconLine } from '@/ui/IconLine';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { spacing } from '@/ui/theme';

import type { DraftForm } from './useDraftForm';

interface AttemptNoticeProps {
  draftId: DraftId | null;
  /** Returns what the user can do with the resource that the earlier version created. */
  getAction?(createdId: string): ButtonProps | undefined;
}

/** Explains why a draft that was sent earlier is still here. */
export function AttemptNotice({ draftId, getAction }: AttemptNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const attempt = useDraftStore(({ drafts }) => (draftId ? drafts[draftId]?.attempt : undefined));
  if (!attempt || attempt.status === 'unconfirmed') return null;
  const { status, createdId } = attempt;
  return (
    <Notice
      icon="info"
      hue="amber"
      title={t(`drafts.${status}.title`)}
      action={status === 'created' && createdId ? getAction?.(createdId) : undefined}
    >
      {t(`drafts.${status}.message`)}
    </Notice>
  );
}

/** Asks before it calls `onDiscard`. */
export function DiscardDraftButton({ onDiscard }: { onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDialog();

  function confirmDiscard(): void {
    void dialog.confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
      onConfirm: onDiscard,
    });
  }

  return (
    <Button
      label={t('drafts.discard')}
      variant="text"
      size="small"
      style={styles.discardButton}
      onPress={confirmDiscard}
    />
  );
}

/** Goes above a form's fields, so that restored text is not taken for what is saved. */
export function DraftNotices<Values extends FieldValues>({
  form,
}: {
  form: DraftForm<Values>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AttemptNotice draftId={form.draftId} />
      {form.isRestored && (
        <Row>
          <Column grow>
            <IconLine icon="draft">{t('drafts.restored')}</IconLine>
          </Column>
          <DiscardDraftButton onDiscard={form.discardDraft} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, so that its label ends at the gutter.
  discardButton: { marginRight: -spacing.card },
});
