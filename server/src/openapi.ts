import { clientFrameSchema, serverFrameSchema } from './realtime/frames.ts';
import { createApiRouter } from './routes.ts';

export function buildOpenApiDocument(): object {
  const router = createApiRouter();
  router.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  router.openAPIRegistry.register('ClientFrame', clientFrameSchema);
  router.openAPIRegistry.register('ServerFrame', serverFrameSchema);
  return router.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Etal API', version: '1' },
  });
}
