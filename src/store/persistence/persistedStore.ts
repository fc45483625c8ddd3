import { configureStore, isAction, type Middleware, type Store, Tuple } from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type PersistMigrate,
  type Persistor,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import { INITIAL_STATE, rootReducer, type RootState } from '../rootReducer';
import type { LoadedData, PagedStorage } from './pagedStorage';

interface PersistedStore {
  store: Store<RootState>;
  /** Flushes redux-persist, and resolves to the slices that it handed over. */
  flushSlices(): Promise<RootState>;
  purgeStorage(): Promise<void>;
}

export function waitForRehydration(store: Store): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/**
 * Creates the Redux store and rehydrates it. Rejects if the read or `restoreState` fails.
 *
 * redux-persist writes on a timer, even after a failed load, and swallows write errors. Its
 * `setItem` therefore only stages the slices, and the caller of `flushSlices` writes them.
 */
export async function createPersistedStore(
  pagedStorage: PagedStorage,
  restoreState: (data: LoadedData) => Promise<RootState>,
): Promise<PersistedStore> {
  let stagedSlices = INITIAL_STATE;
  let loadError: unknown;

  // The typings of redux-persist omit `deserialize`, and assume that `_persist` is stored.
  const config: PersistConfig<RootState> & { deserialize: false } = {
    key: 'root',
    // The default timeout rehydrates with empty state after five seconds.
    timeout: 0,
    serialize: false,
    deserialize: false,
    blacklist: ['_persist'],
    migrate: restoreState as unknown as PersistMigrate,
    storage: {
      getItem: () => pagedStorage.loadSlices(),
      setItem: async (_key, slices: RootState) => {
        // redux-persist mutates this object on later updates.
        stagedSlices = { ...slices };
      },
      removeItem: () => pagedStorage.purgeAll(),
    },
  };

  const captureLoadError: Middleware = () => next => action => {
    if (isAction(action) && action.type === REHYDRATE && 'err' in action) {
      loadError = action.err;
    }
    return next(action);
  };

  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    // Omits the default middleware, whose checks traverse every record on every action.
    middleware: () => new Tuple(captureLoadError),
    devTools: false,
  });
  const persistor = await waitForRehydration(store);
  if (loadError !== undefined) {
    throw loadError;
  }

  return {
    store,
    flushSlices: async () => {
      await persistor.flush();
      return stagedSlices;
    },
    purgeStorage: () => persistor.purge(),
  };
}
