import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { useAccount } from '../useAccount';
import { useAppStores, usePreference } from '../useAppStores';
import { useTodayArrowCount } from './useCounter';
import { useToday } from '../useToday';

/** While an account is signed in, mirrors its total to the lock screen and imports the taps made there. */
export function useLockScreenCounter(): void {
  const { t } = useTranslation();
  const { lockScreenCounter } = useServices();
  const { auth } = useAppStores();
  const { counter, userId } = useAccount();
  const [hasCounterNotification] = usePreference('hasCounterNotification');
  const date = useToday();
  const total = useTodayArrowCount();
  const label = t('counter.today');
  const isShown =
    lockScreenCounter.surface === 'widget' || hasCounterNotification;

  useEffect(() => {
    function importTaps(): void {
      // After a failure the taps stay in native storage for the next import.
      counter.getState().importTaps(lockScreenCounter).catch(console.warn);
    }
    importTaps();
    return lockScreenCounter.subscribe(importTaps);
  }, [counter, lockScreenCounter]);

  useEffect(() => {
    if (isShown) {
      lockScreenCounter
        .showCounter({ accountId: userId, date, total, label })
        .catch(console.warn);
    }
  }, [lockScreenCounter, isShown, userId, date, total, label]);

  // Unmounting is no sign of a sign-out: Android also unmounts when it destroys the activity.
  useEffect(() => {
    function hideCounter(): void {
      lockScreenCounter.hideCounter().catch(console.warn);
    }
    if (!isShown) {
      hideCounter();
    }
    return auth.subscribe(({ account }) => {
      if (!account) {
        hideCounter();
      }
    });
  }, [auth, lockScreenCounter, isShown]);
}
