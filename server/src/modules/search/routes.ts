import { createRouter } from '../../http/router.ts';

export const searchRouter = createRouter();
