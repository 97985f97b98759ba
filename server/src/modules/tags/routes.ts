import { createRouter } from '../../http/router.ts';

export const tagsRouter = createRouter();
