import { useServices } from '../../services/services';

/** The absolute form of a signed media URL. */
export function useMediaUri(url: string | null): string | null {
  const { apiUrl } = useServices();
  return url && apiUrl.replace(/\/$/, '') + url;
}
