import { createRouter } from '../../http/router.ts';

export const questionsRouter = createRouter();
