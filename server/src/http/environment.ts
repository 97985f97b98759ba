import type { Context as HonoContext } from 'hono';
import type { RequestIdVariables } from 'hono/request-id';
import type { Context } from '../context.ts';
import type { Viewer } from './viewer.ts';

export interface Environment {
  Variables: RequestIdVariables & {
    context: Context;
    /** Resolves to undefined if `token` is unknown or expired. */
    authenticateToken: (context: Context, token: string) => Promise<Viewer | undefined>;
    /** Unset on routes with the access level "public". */
    viewer: Viewer;
  };
}

export type RequestContext = HonoContext<Environment>;
