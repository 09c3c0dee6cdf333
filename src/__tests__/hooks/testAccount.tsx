import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import axios from 'axios';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createTestServices } from '../../../test/testServices';
import { AccountContext } from '../../hooks/useAccount';
import { AppStoresContext } from '../../hooks/useAppStores';
import { ServicesContext } from '../../services/services';
import { startApp } from '../stores/startApp';

/** A signed-in account on the in-memory server. Its sync loops are disabled. */
export async function openTestAccount() {
  // Real timers of the query cache would keep Jest from exiting.
  jest.useFakeTimers();
  axios.defaults.adapter = createInMemoryServer().adapter;
  const { services } = createTestServices();
  const stores = await startApp(services);
  await stores.auth
    .getState()
    .signIn({ provider: 'google', identityToken: 'archer' });
  const account = stores.auth.getState().account!;

  function renderAccountHook<Result>(useHook: () => Result) {
    return renderHook(useHook, {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <AppStoresContext value={stores}>
            <I18nextProvider i18n={stores.i18n}>
              <AccountContext value={account}>
                <QueryClientProvider client={account.queryClient}>
                  <ErrorBoundary fallback={null}>{children}</ErrorBoundary>
                </QueryClientProvider>
              </AccountContext>
            </I18nextProvider>
          </AppStoresContext>
        </ServicesContext>
      ),
    }).result;
  }

  return { services, account, renderAccountHook };
}
