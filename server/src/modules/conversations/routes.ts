import { createRouter } from '../../http/router.ts';

export const conversationsRouter = createRouter();
