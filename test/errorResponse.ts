import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** What an axios adapter throws when the server answers with `status`. */
export function createResponseError(
  config: InternalAxiosRequestConfig,
  status: number,
) {
  const data = {
    error: { key: 'errors.internal', message: `Status ${status}` },
  };
  return new AxiosError(
    data.error.message,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    { status, statusText: '', headers: {}, config, data },
  );
}
