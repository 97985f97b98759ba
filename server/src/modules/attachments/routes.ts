import { createRouter } from '../../http/router.ts';

export const attachmentsRouter = createRouter();
