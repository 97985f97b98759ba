import { createRouter } from '../../http/router.ts';

export const webRouter = createRouter();
