import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { FeedbackProvider } from './components/feedback/FeedbackProvider';
import { RenderErrorBoundary } from './components/layout/RenderErrorBoundary';
import { ServicesContext } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import { createAppServices, type AppOptions } from './services/app-services';
import { ignoreFailure } from './services/json-storage';
import { connectStore } from './store/connect-store';
import { createStore } from './store/create-store';
import { restoreSession } from './store/session-thunks';

export function App(options: AppOptions) {
  const [services] = useState(() => createAppServices(options));
  const [store] = useState(() => createStore(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const disconnectStore = connectStore(store, services);
    // If the stored session cannot be read, the user signs in again; the queue is not affected.
    void ignoreFailure(store.dispatch(restoreSession())).then(() => {
      setIsRestored(true);
      return services.device.hideSplashScreen();
    });
    return disconnectStore;
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <RenderErrorBoundary>
              <FeedbackProvider>{isRestored && <AppNavigator />}</FeedbackProvider>
            </RenderErrorBoundary>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
