import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { AppServices } from '../services/app-services';
import type { Unsubscribe } from '../services/device';
import type { AppStore } from './create-store';
import { endSession } from './session-thunks';
import { connectivityChanged } from './sync-slice';

/** Feeds connectivity, foreground changes and rejected sessions into the store. */
export function connectStore(store: AppStore, services: AppServices): Unsubscribe {
  return setupListeners(
    store.dispatch,
    (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      const unsubscribeConnectivity = services.device.connectivity.subscribe(isOnline => {
        if (isOnline === store.getState().sync.isOnline) return;
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      });
      const unsubscribeRejections = services.client.sessionRejections.subscribe(() => {
        void store.dispatch(endSession({ wasRejected: true }));
      });
      const appStateSubscription = AppState.addEventListener('change', state => {
        dispatch(state === 'active' ? onFocus() : onFocusLost());
        if (state === 'active') services.session?.syncEngine.resumeSending();
      });

      return () => {
        unsubscribeConnectivity();
        unsubscribeRejections();
        appStateSubscription.remove();
        services.session?.syncEngine.stop();
      };
    },
  );
}
