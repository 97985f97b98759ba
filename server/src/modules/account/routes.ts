import { createRouter } from '../../http/router.ts';

export const accountRouter = createRouter();
