import type { Services } from '../../services/services';
import { openAppStores } from '../../stores/appStores';

/** Opens the stores under fake timers; i18next's start waits for a timeout. */
export async function startApp(services: Services) {
  const opening = openAppStores(services);
  await jest.advanceTimersByTimeAsync(10);
  return opening;
}
