import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Environment } from './http/environment.ts';
import { idempotencyRouter } from './http/idempotencyRoutes.ts';
import { createRouter } from './http/router.ts';
import { accountRouter } from './modules/account/routes.ts';
import { attachmentsRouter } from './modules/attachments/routes.ts';
import { thumbnailsRouter } from './modules/attachments/thumbnailRoutes.ts';
import { authRouter } from './modules/auth/routes.ts';
import { blocksRouter } from './modules/blocks/routes.ts';
import { collaborationsRouter } from './modules/collaborations/routes.ts';
import { conversationsRouter } from './modules/conversations/routes.ts';
import { feedRouter } from './modules/feed/routes.ts';
import { healthRouter } from './modules/health/routes.ts';
import { matchingRouter } from './modules/matching/routes.ts';
import { moderationRouter } from './modules/moderation/routes.ts';
import { networkRouter } from './modules/network/routes.ts';
import { notificationsRouter } from './modules/notifications/routes.ts';
import { offeringsRouter } from './modules/offerings/routes.ts';
import { profilesRouter } from './modules/profiles/routes.ts';
import { proposalsRouter } from './modules/proposals/routes.ts';
import { publicationsRouter } from './modules/publications/routes.ts';
import { questionsRouter } from './modules/questions/routes.ts';
import { searchRouter } from './modules/search/routes.ts';
import { similarIdeasRouter } from './modules/similarIdeas/routes.ts';
import { tagsRouter } from './modules/tags/routes.ts';
import { tasksRouter } from './modules/tasks/routes.ts';
import { webRouter } from './modules/web/routes.ts';

const MODULE_ROUTERS = [
  accountRouter,
  attachmentsRouter,
  authRouter,
  blocksRouter,
  collaborationsRouter,
  conversationsRouter,
  feedRouter,
  healthRouter,
  idempotencyRouter,
  matchingRouter,
  moderationRouter,
  networkRouter,
  notificationsRouter,
  offeringsRouter,
  profilesRouter,
  proposalsRouter,
  publicationsRouter,
  questionsRouter,
  searchRouter,
  similarIdeasRouter,
  tagsRouter,
  tasksRouter,
  thumbnailsRouter,
  webRouter,
];

export function createApiRouter(): OpenAPIHono<Environment> {
  const router = createRouter();
  for (const moduleRouter of MODULE_ROUTERS) {
    router.route('/', moduleRouter);
  }
  return router;
}
