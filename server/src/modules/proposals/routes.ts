import { createRouter } from '../../http/router.ts';

export const proposalsRouter = createRouter();
