import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { usePushPermissionPrompt } from '@/components/notifications/usePushPermissionPrompt';
import { EMPTY_TASK_VALUES } from '@/components/tasks/form/taskFormValues';
import { TaskWizard } from '@/components/tasks/wizard/TaskWizard';
import { showToast } from '@/ui/Toast';

export function TaskWizardScreen({ route, navigation }: ScreenProps<'TaskWizard'>): ReactElement {
  const { t } = useTranslation('tasks');
  const prefill = route.params?.prefill;
  const promptForPushPermission = usePushPermissionPrompt();

  function handlePublished(task: Task): void {
    // `replace` acts on the top route, which is another screen if the wizard was closed meanwhile.
    if (navigation.isFocused()) navigation.replace('Task', { taskId: task.id });
    showToast(t('wizard.published'));
    promptForPushPermission();
  }

  return (
    <TaskWizard
      prefill={prefill && { ...EMPTY_TASK_VALUES, ...prefill }}
      onPublished={handlePublished}
    />
  );
}
