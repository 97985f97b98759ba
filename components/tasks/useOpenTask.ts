import { useNavigation } from '@react-navigation/native';

import { seedTask, type TaskSummary } from '@/api/tasks';

/** Returns a function that opens Task detail, which first renders from the list item. */
export function useOpenTask(): (task: TaskSummary) => void {
  const navigation = useNavigation();
  return (task) => {
    seedTask(task);
    navigation.navigate('Task', { taskId: task.id });
  };
}
