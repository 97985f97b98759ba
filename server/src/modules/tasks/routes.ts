import { createRouter } from '../../http/router.ts';

export const tasksRouter = createRouter();
