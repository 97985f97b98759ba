import { createRouter } from '../../http/router.ts';

export const collaborationsRouter = createRouter();
