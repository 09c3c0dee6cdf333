import { signInWithGoogle } from '../../src/contract/auth';
import type { ErrorDetail } from '../../src/contract/common';
import type {
  Route,
  RouteInput,
  RouteResponse,
} from '../../src/contract/route';
import { updateProfile, type Profile } from '../../src/contract/users';
import { createSyncDevice, type SyncDevice } from './syncDevice';

export interface RawInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
}

export interface RawResponse {
  status: number;
  headers: Headers;
  body: unknown;
  /** The body's `error`, for a failure. */
  error?: ErrorDetail;
}

type CallInput<R extends Route> = RouteInput<R> & { idempotencyKey?: string };

/** Calls contract routes over HTTP, for demo data, tests and benchmarks. */
export interface ApiClient {
  /** Resolves to the response body; rejects unless the status is 2xx. */
  call<R extends Route>(
    route: R,
    ...input: keyof RouteInput<R> extends never
      ? [CallInput<R>?]
      : [CallInput<R>]
  ): Promise<RouteResponse<R>>;
  /** Accepts invalid input, and resolves for any status. */
  send(route: Route, input?: RawInput): Promise<RawResponse>;
}

export interface AccountClient extends ApiClient, SyncDevice {
  userId: string;
  token: string;
  /** Signs in to the same account again. */
  identityToken: string;
}

function formatUrl(
  path: string,
  { params = {}, query = {} }: RawInput,
): string {
  const pathname = path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(Object(params)[name]),
  );
  const search = new URLSearchParams(
    Object.entries(Object(query))
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );
  return search.size > 0 ? `${pathname}?${search}` : pathname;
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  async function send(
    route: Route,
    input: RawInput = {},
  ): Promise<RawResponse> {
    const response = await fetch(serverUrl + formatUrl(route.path, input), {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input.idempotencyKey && {
          'idempotency-key': input.idempotencyKey,
        }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(input.body),
    });
    const body = JSON.parse(await response.text());
    return {
      status: response.status,
      headers: response.headers,
      body,
      error: body?.error,
    };
  }

  return {
    send,
    async call<R extends Route>(
      route: R,
      input?: RawInput,
    ): Promise<RouteResponse<R>> {
      const { status, body, error } = await send(route, input);
      if (status >= 300) {
        throw new Error(
          `${route.method} ${route.path} answered ${status} ${error?.key}: ${error?.message}`,
        );
      }
      return body as RouteResponse<R>;
    },
  };
}

/** Signs in to a development server, which creates the account on first use, and applies `profile`. */
export async function signInAccount(
  serverUrl: string,
  identityToken: string,
  profile?: Partial<Profile>,
): Promise<AccountClient> {
  const { token, user } = await createApiClient(serverUrl).call(
    signInWithGoogle,
    { body: { identityToken } },
  );
  const client = createApiClient(serverUrl, token);
  if (profile) {
    await client.call(updateProfile, { body: profile });
  }
  return {
    ...client,
    ...createSyncDevice(client),
    userId: user.id,
    token,
    identityToken,
  };
}
