import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchTask, useTask, useUpdateTask, type Task } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/common/QueryScreen';
import { UnavailableScreen } from '@/components/common/UnavailableScreen';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { pickChanges } from '@/components/forms/formValues';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { ObsoleteTaskDrafts } from '@/components/tasks/detail/ObsoleteTaskDrafts';
import { BasicsFields } from '@/components/tasks/form/BasicsFields';
import { DateFields } from '@/components/tasks/form/DateFields';
import { DeliverablesField } from '@/components/tasks/form/DeliverablesField';
import { ExpertiseFields } from '@/components/tasks/form/ExpertiseFields';
import { LocationFields } from '@/components/tasks/form/LocationFields';
import { ObjectiveField } from '@/components/tasks/form/ObjectiveField';
import { OpenToField } from '@/components/tasks/form/OpenToField';
import { PrivateDetailsField } from '@/components/tasks/form/PrivateDetailsField';
import { TaskFilesField } from '@/components/tasks/form/TaskFilesField';
import { buildTaskRequest, getTaskValues } from '@/components/tasks/form/taskFormValues';
import { VisibilityField } from '@/components/tasks/form/VisibilityField';
import { getTaskEditDraftId } from '@/components/tasks/taskDrafts';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { showToast } from '@/ui/Toast';
import { getToday } from '@/utils/dates';

function EditTaskForm({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'taskAccess']);
  const navigation = useNavigation();
  // A task that closes during editing keeps its form, so that the typed text is not lost.
  const [wasEditable] = useState(task.allowedActions.includes('edit'));
  // The dates come first when they are the likely reason for the edit.
  const [wasOverdue] = useState(task.dueDate < getToday());
  const form = useDraftForm(getTaskEditDraftId(task.id), getTaskValues(task));
  const { control } = form;
  const submission = useSubmit(form, useUpdateTask(task.id), {
    buildInput: (values, saved) => pickChanges(buildTaskRequest(saved), buildTaskRequest(values)),
    fetchSavedValues: async () => getTaskValues(await fetchTask(task.id)),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      showToast(t('edit.saved'));
    },
  });

  if (!wasEditable) {
    return (
      <UnavailableScreen title={t('edit.unavailable')} message={t('edit.unavailableMessage')} />
    );
  }
  const dateFields = <DateFields control={control} saved={task} />;
  return (
    <DraftFormScreen
      form={form}
      title={t('edit.title')}
      footer={<SubmitButton submission={submission} label={t('edit.save')} />}
    >
      {task.proposalCount > 0 && <Notice icon="info">{t('edit.proposersNote')}</Notice>}
      {wasOverdue && dateFields}
      <BasicsFields control={control} />
      <ObjectiveField control={control} />
      <ExpertiseFields form={form} />
      <DeliverablesField form={form} />
      <OpenToField control={control} />
      {!wasOverdue && dateFields}
      <LocationFields control={control} />
      <Field label={t('taskAccess:visibility.label')}>
        <VisibilityField control={control} />
      </Field>
      {/* Null until the task has been fetched, and an edit would replace what was never shown. */}
      {task.privateDetails !== null && (
        <>
          <TaskFilesField control={control} />
          <PrivateDetailsField control={control} />
        </>
      )}
    </DraftFormScreen>
  );
}

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>): ReactElement {
  const { taskId } = route.params;
  return (
    <QueryScreen
      query={useTask(taskId)}
      unavailableContent={<ObsoleteTaskDrafts taskId={taskId} />}
    >
      {(task) => <EditTaskForm task={task} />}
    </QueryScreen>
  );
}
