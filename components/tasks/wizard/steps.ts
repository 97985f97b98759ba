import type { TaskFormValues } from '../form/taskFormValues';

export const STEP_NAMES = [
  'basics',
  'objective',
  'expertise',
  'deliverables',
  'timeline',
  'review',
] as const;

export type StepName = (typeof STEP_NAMES)[number];

/** The review is not counted. */
export const STEP_COUNT = STEP_NAMES.length - 1;

export const STEP_FIELDS: Record<StepName, (keyof TaskFormValues)[]> = {
  basics: ['title', 'type'],
  objective: ['objective'],
  expertise: ['fields', 'techniques', 'instruments'],
  deliverables: ['deliverables', 'openTo'],
  timeline: ['startDate', 'dueDate', 'workMode', 'country'],
  review: [],
};

/** Returns the first step that shows one of `propertyPaths`, such as `title` or `fields.2`. */
export function findStepOfProperties(propertyPaths: string[]): StepName | undefined {
  return STEP_NAMES.find((step) =>
    STEP_FIELDS[step].some((name) => propertyPaths.some((path) => path.startsWith(name))),
  );
}
