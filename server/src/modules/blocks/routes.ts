import { createRouter } from '../../http/router.ts';

export const blocksRouter = createRouter();
