import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { Splash } from '@/components/brand/Splash';
import { ToastHost } from '@/components/feedback/ToastHost';
import { WordingProvider } from '@/i18n/wording';
import { Navigation } from '@/navigation/Navigation';
import { EnvironmentContext, type Environment } from '@/platform/environment';
import { CrashGuard } from '@/screens/crash/CrashGuard';
import { LockGate } from '@/screens/lock/LockGate';
import { api } from '@/services/api';
import { createStore, type Store } from '@/store';
import { connectionChanged } from '@/store/connection.slice';
import { appStateChanged } from '@/store/lock.slice';
import { loadStoredState } from '@/store/persistence';

/** The whole app. The phone, the preview and the tests each render it inside their safe area. */
export function Root({ config, platform }: Environment): ReactElement {
  const environment = useMemo(() => ({ config, platform }), [config, platform]);
  const store = useStartedStore(environment);
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      {store ? (
        <EnvironmentContext value={environment}>
          <Provider store={store}>
            <WordingProvider>
              <LockGate>
                <CrashGuard>
                  <Navigation />
                </CrashGuard>
                <ToastHost />
              </LockGate>
            </WordingProvider>
          </Provider>
        </EnvironmentContext>
      ) : (
        <Splash />
      )}
    </GestureHandlerRootView>
  );
}

/** Null until what was saved on the phone has been read. */
function useStartedStore(environment: Environment): Store | null {
  const [store, setStore] = useState<Store | null>(null);
  const { platform } = environment;

  useEffect(() => {
    loadStoredState(platform).then(stored =>
      setStore(createStore(environment, stored)),
    );
  }, [environment, platform]);

  useEffect(() => {
    if (!store) {
      return;
    }
    const stopWatching = platform.connectivity.watch(isOnline =>
      store.dispatch(connectionChanged(isOnline)),
    );
    const appState = AppState.addEventListener('change', status =>
      store.dispatch(appStateChanged({ status, at: Date.now() })),
    );
    return () => {
      stopWatching();
      appState.remove();
      // Ends the cache's timers. Android can close the app's view and keep its process.
      store.dispatch(api.util.resetApiState());
    };
  }, [store, platform]);

  return store;
}
