import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActDirectly } from '@/api/moderation';
import type { ScreenProps } from '@/app/navigation/types';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import {
  buildDecision,
  DecisionFields,
  EMPTY_DECISION,
} from '@/components/moderation/DecisionFields';
import { describeAction } from '@/components/moderation/describeAction';
import { showToast } from '@/ui/Toast';

/** Hides or suspends without a report, and then shows the case, where that can be undone. */
export function StaffActionScreen({ route, navigation }: ScreenProps<'StaffAction'>): ReactElement {
  const { t } = useTranslation('moderation');
  const { action, authorName, ...target } = route.params;
  const { targetType, targetId } = target;
  const names = { name: authorName, target: t(`targetNouns.${targetType}`) };
  const offersHiding = action === 'suspend' && targetType !== 'user';
  const form = useDraftForm(`staffAction:${targetType}:${targetId}:${action}`, EMPTY_DECISION);
  const submission = useSubmit(form, useActDirectly(), {
    buildInput: (values) => ({ ...target, action, ...buildDecision(values, offersHiding) }),
    onSuccess: ({ author }) => {
      showToast(t(`actions.${action}.entry`, { ...names, name: author.displayName }));
      if (navigation.isFocused()) navigation.replace('StaffCase', target);
    },
  });

  return (
    <DraftFormScreen
      form={form}
      modal
      overline={t('staff.title')}
      title={t(`actions.${action}.title`, names)}
      subtitle={describeAction(t, action, targetType, authorName)}
      footer={
        <SubmitButton
          submission={submission}
          variant="destructive"
          label={t(`actions.${action}.label`, names)}
        />
      }
    >
      <DecisionFields
        control={form.control}
        action={action}
        names={names}
        offersHiding={offersHiding}
      />
    </DraftFormScreen>
  );
}
