import type { ScreenRegistry } from '@/app/navigation/types';

import { EditTaskScreen } from './EditTaskScreen';
import { SavedTasksScreen } from './SavedTasksScreen';
import { TaskScreen } from './TaskScreen';
import { TaskWizardScreen } from './TaskWizardScreen';

export const tasksScreens = {
  TaskWizard: TaskWizardScreen,
  Task: TaskScreen,
  EditTask: EditTaskScreen,
  SavedTasks: SavedTasksScreen,
} satisfies Partial<ScreenRegistry>;
