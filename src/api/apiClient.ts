import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { Route, RouteInput, RouteResponse } from '../contract/route';
import { toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** `data` replaces the JSON body, for multipart uploads. */
type RequestOptions = Pick<
  AxiosRequestConfig,
  'data' | 'headers' | 'onUploadProgress' | 'signal' | 'timeout'
>;

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface ApiClient {
  /** Rejects with an ApiError. */
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: RequestOptions,
  ): Promise<RouteResponse<R>>;
}

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  adapter?: AxiosAdapter;
  /** Aborts every request that has no signal of its own, also later ones. */
  signal?: AbortSignal;
  onTokenRefused?(): void;
}

function buildPath(path: string, params: unknown): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}

export function createApiClient({
  baseUrl,
  token,
  adapter,
  signal,
  onTokenRefused,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    adapter,
    signal,
  });

  return {
    async call<R extends Route>(
      route: R,
      input: RouteInput<R>,
      options?: RequestOptions,
    ) {
      const { params, query, body } = input as RequestParts;
      try {
        const response = await http.request({
          method: route.method,
          url: buildPath(route.path, params),
          params: query,
          // On React Native, axios labels an empty POST as a form, which the server refuses.
          data: route.method === 'GET' ? undefined : (body ?? {}),
          ...options,
        });
        // Parsing keeps a captive portal's 200 page from acknowledging a write.
        return route.response.parse(response.data) as RouteResponse<R>;
      } catch (error) {
        const apiError = toApiError(error);
        if (apiError.status === 401) {
          onTokenRefused?.();
        }
        throw apiError;
      }
    },
  };
}
