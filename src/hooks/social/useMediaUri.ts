import { useServices } from '../../services/services';

/** The absolute form of a signed media URL. */
export function useMediaUri<Url extends string | null>(url: Url): Url {
  const { apiUrl } = useServices();
  return (url && apiUrl.replace(/\/$/, '') + url) as Url;
}
