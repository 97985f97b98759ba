import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActOnCase, type ModerationAction, type ModerationCase } from '@/api/moderation';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { ACTION_APPEARANCE } from './appearance';
import { buildDecision, DecisionFields, EMPTY_DECISION } from './DecisionFields';
import { describeAction } from './describeAction';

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
  const { id, author, targetType, hiddenReason, isTargetDeleted } = moderationCase;
  const names = { name: author.displayName, target: t(`targetNouns.${targetType}`) };
  const offersHiding =
    action === 'suspend' && targetType !== 'user' && hiddenReason === null && !isTargetDeleted;
  const form = useDraftForm(`caseAction:${id}:${action}`, EMPTY_DECISION);
  const submission = useSubmit(form, useActOnCase(id, action), {
    buildInput: (values) => buildDecision(values, offersHiding),
    onSuccess: () => {
      showToast(t(`actions.${action}.entry`, names));
      onClose();
    },
  });

  return (
    <Sheet isOpen onClose={onClose} title={t(`actions.${action}.title`, names)}>
      <Text>{describeAction(t, action, targetType, author.displayName)}</Text>
      <DraftNotices form={form} />
      <DecisionFields
        control={form.control}
        action={action}
        names={names}
        offersHiding={offersHiding}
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
