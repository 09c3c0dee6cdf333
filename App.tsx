import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStoresContext } from './src/hooks/useAppStores';
import { useStartup } from './src/hooks/useStartup';
import { Root } from './src/screens/Root';
import { ServicesContext, type Services } from './src/services/services';

export default function App({
  services,
}: {
  services: Services;
}): ReactElement {
  const stores = useStartup(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <AppStoresContext value={stores}>
            {stores && <Root />}
          </AppStoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
