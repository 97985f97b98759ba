import { createRouter } from '../../http/router.ts';

export const feedRouter = createRouter();
