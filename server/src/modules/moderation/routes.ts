import { createRouter } from '../../http/router.ts';

export const moderationRouter = createRouter();
