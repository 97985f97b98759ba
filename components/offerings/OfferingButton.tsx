import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { seedOffering, type Offering } from '@/api/offerings';
import type { TaskFormValues } from '@/components/tasks/form/taskFormValues';
import { Button, type ButtonProps } from '@/ui/Button';

function buildRequestValues(offering: Offering): Partial<TaskFormValues> {
  const { title, fields, methods, instruments, workMode, country, owner } = offering;
  return {
    title,
    type: instruments.length > 0 ? 'instrument_run' : null,
    fields,
    techniques: methods,
    instruments,
    workMode,
    country,
    visibility: 'invited',
    invitees: [owner],
  };
}

interface OfferingButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  offering: Offering;
}

/** Request for a visitor and Edit for the owner, where allowed. */
export function OfferingButton({
  offering,
  ...buttonProps
}: OfferingButtonProps): ReactElement | null {
  const { t } = useTranslation('offerings');
  const navigation = useNavigation();
  const { id: offeringId, title, allowedActions } = offering;

  function openForm(): void {
    seedOffering(offering);
    navigation.navigate('OfferingForm', { offeringId });
  }

  if (allowedActions.includes('edit')) {
    return (
      <Button
        {...buttonProps}
        label={t('edit')}
        icon={buttonProps.size === 'small' ? undefined : 'edit'}
        accessibilityLabel={t('editLabel', { title })}
        onPress={openForm}
      />
    );
  }
  if (!allowedActions.includes('request')) return null;
  return (
    <Button
      {...buttonProps}
      label={t('request')}
      accessibilityLabel={t('requestLabel', { title })}
      onPress={() => navigation.navigate('TaskWizard', { prefill: buildRequestValues(offering) })}
    />
  );
}
