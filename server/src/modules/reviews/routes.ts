import { createRouter } from '../../http/router.ts';

export const reviewsRouter = createRouter();
