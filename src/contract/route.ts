import type { z } from 'zod';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One HTTP route. The server validates with it and the app takes its types from it. */
export interface Route {
  method: HttpMethod;
  /** Fastify syntax: `/sessions/:id`. */
  path: string;
  summary: string;
  /** Routes require a session token unless this is set. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes: only the parts that the route declares. */
export type RouteInput<R extends Route> = {
  [Part in keyof R & RequestPart]: z.input<R[Part]>;
};

/** What a handler receives, after validation and defaults. */
export type ParsedRouteInput<R extends Route> = {
  [Part in keyof R & RequestPart]: z.output<R[Part]>;
};

export type RouteResponse<R extends Route> = z.output<R['response']>;

export function defineRoute<R extends Route>(route: R): R {
  return route;
}
