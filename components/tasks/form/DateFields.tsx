import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/forms/FormDateField';
import { addDays, addMonths, getToday } from '@/utils/dates';

import { findTimelineErrors, type TaskFormValues, type Timeline } from './taskFormValues';

interface DateFieldsProps {
  control: Control<TaskFormValues>;
  /** The dates of the task that is being edited. */
  saved?: Timeline;
}

export function DateFields({ control, saved }: DateFieldsProps): ReactElement {
  const { t } = useTranslation(['tasks', 'ui']);
  const [startDate, dueDate] = useWatch({ control, name: ['startDate', 'dueDate'] });
  const baseDate = startDate > getToday() ? startDate : getToday();
  const dueDatePresets = [
    { label: t('ui:duration.weeks', { count: 2 }), date: addDays(baseDate, 14) },
    { label: t('ui:duration.months', { count: 1 }), date: addMonths(baseDate, 1) },
    { label: t('ui:duration.months', { count: 3 }), date: addMonths(baseDate, 3) },
  ];
  return (
    <>
      <FormDateField
        control={control}
        name="startDate"
        label={t('labels.startDate')}
        minimumDate={getToday()}
        validate={(_, values) => findTimelineErrors(values, saved).startDate}
        dependentFields={dueDate ? ['dueDate'] : []}
      />
      <FormDateField
        control={control}
        name="dueDate"
        label={t('labels.dueDate')}
        minimumDate={getToday()}
        validate={(_, values) => findTimelineErrors(values, saved).dueDate}
        presets={dueDatePresets}
      />
    </>
  );
}
