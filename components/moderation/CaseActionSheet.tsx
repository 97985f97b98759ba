import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { useActOnCase, type ModerationAction, type ModerationCase } from '@/api/moderation';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { ACTION_APPEARANCE } from './appearance';

interface CaseActionSheetProps {
  moderationCase: ModerationCase;
  action: ModerationAction;
  onClose(): void;
}

/** Asks for the reason of `action` and applies it. */
export function CaseActionSheet({
  moderationCase,
  action,
  onClose,
}: CaseActionSheetProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { id, author, targetType } = moderationCase;
  const names = { name: author.displayName, target: t(`targetNouns.${targetType}`) };
  const isReasonShownToAuthor = action === 'hide' || action === 'suspend';
  const form = useDraftForm(`caseAction:${id}:${action}`, { reason: '' });
  const submission = useSubmit(form, useActOnCase(id, action), {
    buildInput: (values) => values,
    onSuccess: () => {
      showToast(t(`actions.${action}.entry`, names));
      onClose();
    },
  });

  return (
    <Sheet isOpen onClose={onClose} title={t(`actions.${action}.title`, names)}>
      <Text>{t(`actions.${action}.message`, names)}</Text>
      <DraftNotices form={form} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('case.reasonLabel')}
        hint={t(isReasonShownToAuthor ? 'case.sharedReasonHint' : 'case.privateReasonHint', names)}
        limits={limits.ResolutionInput.reason}
        multiline
        minLines={3}
      />
      <Column>
        <SubmitButton
          submission={submission}
          variant={ACTION_APPEARANCE[action].hue === 'red' ? 'destructive' : 'primary'}
          label={t(`actions.${action}.label`, names)}
        />
        <Button variant="outlined" label={t('common:actions.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
