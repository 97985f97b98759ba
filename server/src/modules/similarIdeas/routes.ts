import { createRouter } from '../../http/router.ts';

export const similarIdeasRouter = createRouter();
