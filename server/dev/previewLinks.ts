import type { MiddlewareHandler } from 'hono';

/** A computer cannot open `etal://`, so there the links of a web page lead to the preview. */
export function createPreviewLinkMiddleware(previewPort: number): MiddlewareHandler {
  return async (c, next) => {
    await next();
    const isPhone = /Android|iPhone|iPad/.test(c.req.header('user-agent') ?? '');
    if (isPhone || !c.res.headers.get('content-type')?.startsWith('text/html')) {
      return;
    }
    const previewUrl = `http://localhost:${previewPort}/`;
    const page = await c.res.text();
    c.res = new Response(page.replaceAll('href="etal://', `href="${previewUrl}`), c.res);
  };
}
