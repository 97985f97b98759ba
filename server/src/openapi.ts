import { createApiRouter } from './routes.ts';

export function buildOpenApiDocument(): object {
  const router = createApiRouter();
  router.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  return router.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Etal API', version: '1' },
  });
}
