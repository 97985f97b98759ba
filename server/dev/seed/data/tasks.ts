import { closedTasks } from './closedTasks.ts';
import { completedChemistryTasks } from './completedChemistryTasks.ts';
import { completedFieldworkTasks } from './completedFieldworkTasks.ts';
import { completedHeritageTasks } from './completedHeritageTasks.ts';
import { disputedTasks } from './disputedTasks.ts';
import { inProgressTasks } from './inProgressTasks.ts';
import { openChemistryTasks } from './openChemistryTasks.ts';
import { openEarthAndComputingTasks } from './openEarthAndComputingTasks.ts';
import { openHeritageTasks } from './openHeritageTasks.ts';
import { openLifeScienceTasks } from './openLifeScienceTasks.ts';
import { openMaterialsTasks } from './openMaterialsTasks.ts';
import { openSocietyAndHumanitiesTasks } from './openSocietyAndHumanitiesTasks.ts';
import { privateTasks } from './privateTasks.ts';
import type { SeedTask } from './types.ts';

export const tasks: SeedTask[] = [
  ...openChemistryTasks,
  ...openMaterialsTasks,
  ...openEarthAndComputingTasks,
  ...openLifeScienceTasks,
  ...openSocietyAndHumanitiesTasks,
  ...inProgressTasks,
  ...completedChemistryTasks,
  ...privateTasks,
  ...closedTasks,
  ...disputedTasks,
  ...openHeritageTasks,
  ...completedHeritageTasks,
  ...completedFieldworkTasks,
];
