import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';

import { InviteePickerSheet } from './InviteePickerSheet';
import type { Invitee, TaskFormValues } from './taskFormValues';

/** Shown for an invited-only task, and for any task that would invite someone. */
export function InviteesField({
  control,
}: {
  control: Control<TaskFormValues>;
}): ReactElement | null {
  const { t } = useTranslation('taskAccess');
  const [isPicking, setIsPicking] = useState(false);
  const { field } = useController({ control, name: 'invitees' });
  const [visibility, fields, sourceTaskId] = useWatch({
    control,
    name: ['visibility', 'fields', 'sourceTaskId'],
  });
  const invitees = field.value;
  if (visibility !== 'invited' && invitees.length === 0 && !isPicking) return null;

  const accessHint = t(sourceTaskId ? 'invitees.copyHint' : 'invitees.hint');

  function toggleInvitee(invitee: Invitee): void {
    const otherInvitees = invitees.filter(({ id }) => id !== invitee.id);
    field.onChange(otherInvitees.length < invitees.length ? otherInvitees : [...invitees, invitee]);
  }

  return (
    <Field
      label={t('invitees.label')}
      hint={invitees.length === 0 ? t('invitees.emptyHint') : accessHint}
    >
      <ChipRow>
        {invitees.map((invitee) => (
          <Chip
            key={invitee.id}
            size="large"
            label={invitee.displayName}
            onRemove={() => toggleInvitee(invitee)}
          />
        ))}
        <Chip
          size="large"
          icon="person_add"
          label={t('invitees.add')}
          onPress={() => setIsPicking(true)}
        />
      </ChipRow>
      {isPicking && (
        <InviteePickerSheet
          invitees={invitees}
          suggestedField={fields[0]}
          onToggle={toggleInvitee}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
