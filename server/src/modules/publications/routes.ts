import { createRouter } from '../../http/router.ts';

export const publicationsRouter = createRouter();
