import { createRouter } from '../../http/router.ts';

export const matchingRouter = createRouter();
