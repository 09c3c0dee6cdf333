import { randomUUID } from 'node:crypto';
import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {
  ApiError,
  createNotFoundError,
  createUnauthorizedError,
} from '../server/http/apiError';
import { parseInput } from '../server/http/parseInput';
import {
  createSessionConflictError,
  createSessionOwnerError,
} from '../server/sessions/errors';
import { createSessionDetail } from '../server/sessions/sessionDetail';
import { deriveSessionColumns } from '../server/sessions/sessionResult';
import { validateSession } from '../server/sessions/validateSession';
import {
  decideWrite,
  type StoredVersion,
} from '../server/sessions/writeDecision';
import { convertUserRow, getProfileColumns } from '../server/users/profile';
import type { UserRow } from '../server/users/tables';
import type { Session } from '../src/archery/session';
import {
  createNonce,
  revokeToken,
  signInWithApple,
  signInWithGoogle,
} from '../src/contract/auth';
import type {
  ParsedRouteInput,
  Route,
  RouteResponse,
} from '../src/contract/route';
import {
  deleteSession,
  getSession,
  listSessionChanges,
  putSession,
  type RemoteSession,
  type WriteMetadata,
} from '../src/contract/sessions';
import { getCurrentUser, updateProfile } from '../src/contract/users';

interface SessionRecord extends StoredVersion {
  userId: string;
  changeNumber: number;
  remote: RemoteSession;
}

type RequestOf<R extends Route> = ParsedRouteInput<R> & {
  user: UserRow;
  token: string;
  idempotencyKey?: string;
};

function bindHandler<R extends Route>(
  route: R,
  handle: (request: RequestOf<R>) => RouteResponse<R>,
) {
  return {
    route: route as Route,
    pattern: new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    handle: handle as (request: unknown) => unknown,
  };
}

function createUserRow(authSubject: string, now: Date): UserRow {
  return {
    id: randomUUID(),
    authProvider: 'apple',
    authSubject,
    displayName: '',
    role: 'athlete',
    bowType: 'recurve',
    language: 'en',
    isMinor: false,
    isPrivate: false,
    isProfileComplete: false,
    latitude: null,
    longitude: null,
    category: null,
    permissionsAsked: { camera: false, photos: false, mic: false },
    verifiedByClubId: null,
    proExpiresAt: null,
    suspendedAt: null,
    createdAt: now.toISOString(),
  };
}

/**
 * The sign-in, /me and session routes without a database, as an axios adapter.
 * Any identity token signs in, and is the account's subject.
 */
export function createInMemoryServer({
  now = () => new Date(),
  pageSize = 100,
} = {}) {
  const usersBySubject = new Map<string, UserRow>();
  const usersByToken = new Map<string, UserRow>();
  const recordsById = new Map<string, SessionRecord>();
  const idempotencyKeys = new Set<string>();
  let lastChangeNumber = 0;

  function signIn(identityToken: string) {
    const user =
      usersBySubject.get(identityToken) ?? createUserRow(identityToken, now());
    const token = randomUUID();
    usersBySubject.set(identityToken, user);
    usersByToken.set(token, user);
    return { token, user: convertUserRow(user, now()) };
  }

  function listRecords(userId: string) {
    return [...recordsById.values()]
      .filter(record => record.userId === userId)
      .sort((left, right) => left.changeNumber - right.changeNumber);
  }

  function writeSession(
    userId: string,
    id: string,
    metadata: WriteMetadata,
    session: Session | null,
  ) {
    const stored = recordsById.get(id);
    if (stored && stored.userId !== userId) {
      throw createSessionOwnerError();
    }
    const decision = decideWrite(
      stored,
      { ...metadata, isDeletion: !session },
      now(),
    );
    if (decision.outcome === 'conflict') {
      throw createSessionConflictError(stored!.remote);
    }
    const { updatedAt } = decision;
    if (decision.outcome === 'repeat') {
      return {
        updatedAt,
        newerVersion: decision.isSuperseded ? stored!.remote : null,
      };
    }
    lastChangeNumber += 1;
    recordsById.set(id, {
      userId,
      changeNumber: lastChangeNumber,
      isTombstone: !session,
      deviceWrites: decision.deviceWrites,
      remote: { id, session, updatedAt, deviceName: metadata.device.name },
    });
    return { updatedAt, newerVersion: null };
  }

  const handlers = [
    bindHandler(createNonce, () => ({ nonce: randomUUID() })),
    bindHandler(signInWithApple, ({ body }) => signIn(body.identityToken)),
    bindHandler(signInWithGoogle, ({ body }) => signIn(body.identityToken)),
    bindHandler(revokeToken, ({ token }) => {
      usersByToken.delete(token);
      return {};
    }),
    bindHandler(getCurrentUser, ({ user }) => convertUserRow(user, now())),
    bindHandler(
      updateProfile,
      ({ user, body, idempotencyKey = randomUUID() }) => {
        if (!idempotencyKeys.has(user.id + idempotencyKey)) {
          idempotencyKeys.add(user.id + idempotencyKey);
          Object.assign(user, getProfileColumns(user, body));
        }
        return convertUserRow(user, now());
      },
    ),
    bindHandler(putSession, ({ user, params, body }) => {
      validateSession(params.id, body.session);
      return writeSession(user.id, params.id, body, body.session);
    }),
    bindHandler(deleteSession, ({ user, params, body }) =>
      writeSession(user.id, params.id, body, null),
    ),
    bindHandler(getSession, ({ user, params }) => {
      const record = recordsById.get(params.id);
      if (record?.userId !== user.id || !record.remote.session) {
        throw createNotFoundError('Session');
      }
      const { id, session, updatedAt } = record.remote;
      return createSessionDetail({
        id,
        userId: user.id,
        document: session,
        updatedAt,
        ...deriveSessionColumns(session),
      });
    }),
    bindHandler(listSessionChanges, ({ user, query }) => {
      const cursor = Number(query.cursor ?? 0);
      const records = listRecords(user.id).filter(
        record => record.changeNumber > cursor,
      );
      const page = records.slice(0, pageSize);
      return {
        changes: page.map(record => record.remote),
        cursor: String(page.at(-1)?.changeNumber ?? cursor),
        hasMore: records.length > pageSize,
      };
    }),
  ];

  function dispatchRequest(config: InternalAxiosRequestConfig) {
    const { pathname, searchParams } = new URL(config.url!, 'http://localhost');
    const handler = handlers.find(
      ({ route, pattern }) =>
        route.method === config.method?.toUpperCase() && pattern.test(pathname),
    );
    if (!handler) {
      throw createNotFoundError('Route');
    }
    const { route, pattern, handle } = handler;
    const token = String(config.headers.get('authorization')).replace(
      'Bearer ',
      '',
    );
    const user = usersByToken.get(token);
    if (!route.isPublic && !user) {
      throw createUnauthorizedError();
    }
    const query = { ...Object.fromEntries(searchParams), ...config.params };
    return handle({
      user,
      token,
      idempotencyKey: config.headers.get('idempotency-key'),
      params:
        route.params &&
        parseInput(route.params, pattern.exec(pathname)!.groups, 'params'),
      query: route.query && parseInput(route.query, query, 'query'),
      body:
        route.body &&
        parseInput(route.body, JSON.parse(config.data ?? 'null'), 'body'),
    });
  }

  const adapter: AxiosAdapter = async config => {
    function createResponse(status: number, body: unknown) {
      return {
        status,
        statusText: '',
        headers: {},
        config,
        data: JSON.stringify(body),
      };
    }
    try {
      return createResponse(200, dispatchRequest(config));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const response = createResponse(error.status, error.toResponseBody());
      if (config.validateStatus?.(error.status)) {
        return response;
      }
      throw new AxiosError(
        error.message,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    }
  };

  return {
    adapter,
    signIn,
    revokeToken: (token: string) => usersByToken.delete(token),
    /** The user's sessions and tombstones, oldest write first. */
    listSessions: (userId: string) =>
      listRecords(userId).map(record => record.remote),
  };
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;
