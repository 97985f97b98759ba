import type { Context as HonoContext } from 'hono';
import type { RequestIdVariables } from 'hono/request-id';
import type { Context } from '../context.ts';
import type { Viewer } from '../modules/auth/viewer.ts';

export interface Environment {
  Variables: RequestIdVariables & {
    context: Context;
    /** Unset on routes with the access level "public". */
    viewer: Viewer;
  };
}

export type RequestContext = HonoContext<Environment>;
