import type { Context } from '../src/context.ts';
import type { CreateTaskRequest } from '../src/modules/tasks/schemas.ts';
import { getFutureDate } from './factories.ts';

/** Returns a valid body for `POST /tasks`. */
export function buildTaskRequest(
  context: Context,
  overrides: Partial<CreateTaskRequest> = {},
): CreateTaskRequest {
  return {
    title: 'Raman spectra of four inks',
    type: 'instrument_run',
    objective: 'Identify the pigments.',
    fields: ['Materials chemistry'],
    deliverables: 'The spectra.',
    startDate: getFutureDate(context, 1),
    dueDate: getFutureDate(context, 9),
    ...overrides,
  };
}
