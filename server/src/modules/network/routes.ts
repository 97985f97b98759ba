import { createRouter } from '../../http/router.ts';

export const networkRouter = createRouter();
