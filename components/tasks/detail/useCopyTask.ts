import { useNavigation } from '@react-navigation/native';

import { useFetchCopySource } from '@/api/tasks';

import { getCopyValues } from '../form/taskFormValues';

interface TaskCopier {
  /** Opens the wizard with the task's values. */
  copyTask(): void;
  isPending: boolean;
}

export function useCopyTask(taskId: string): TaskCopier {
  const navigation = useNavigation();
  const source = useFetchCopySource(taskId);
  return {
    isPending: source.isPending,
    copyTask: () =>
      void source.run(undefined, {
        onSuccess: ({ task, invitees }) => {
          if (navigation.isFocused())
            navigation.navigate('TaskWizard', { prefill: getCopyValues(task, invitees) });
        },
      }),
  };
}
