import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Environment } from '@/platform/environment';
import { api } from '@/services/api';
import { connectionSlice } from './connection.slice';
import { draftsSlice } from './drafts.slice';
import { keepFresh } from './keepFresh';
import { keepReads } from './keepReads';
import { lockSlice } from './lock.slice';
import { keepStateOnDisk } from './persistence';
import { savedReadsSlice } from './savedReads.slice';
import { sessionSlice } from './session.slice';
import type { StoredState } from './storedState';
import { toastSlice } from './toast.slice';

const reducer = combineSlices(
  api,
  connectionSlice,
  draftsSlice,
  lockSlice,
  savedReadsSlice,
  sessionSlice,
  toastSlice,
);

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Environment, UnknownAction>;
export type Store = EnhancedStore<State> & { dispatch: Dispatch };
export type Listen = TypedStartListening<State, Dispatch>;

export function createStore(
  environment: Environment,
  preloadedState: StoredState,
): Store {
  const listeners = createListenerMiddleware<State, Dispatch>();
  keepFresh(listeners.startListening);
  keepReads(listeners.startListening);
  keepStateOnDisk(listeners.startListening, environment.platform);
  return configureStore({
    reducer,
    preloadedState,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: environment },
        // Both checks walk every saved read on each keystroke of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
