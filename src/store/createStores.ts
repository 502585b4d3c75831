import type {Services} from '../services/types';
import {createActionStore} from './actionStore';
import {createConnectivityStore} from './connectivityStore';
import {createQueryStore} from './queryStore';
import {createSessionStore, getSessionScope} from './sessionStore';

export function createStores(services: Services) {
  const connectivityStore = createConnectivityStore(services.connectivity);
  const queryStore = createQueryStore();
  const actionStore = createActionStore(
    services,
    queryStore.getState().invalidateQueries,
  );
  const sessionStore = createSessionStore(services, session =>
    Promise.all([
      queryStore.getState().setScope(session && getSessionScope(session)),
      actionStore.getState().setSession(session),
    ]),
  );
  return {connectivityStore, queryStore, actionStore, sessionStore};
}

export type Stores = ReturnType<typeof createStores>;
