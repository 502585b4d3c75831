import type {Brand, Session} from '@stampwell/domain';
import {type Context, createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Api} from '../services/api/types';
import type {Services} from '../services/types';
import type {ActionState} from './actionStore';
import type {Stores} from './createStores';
import type {QueryState} from './queryStore';
import type {SessionState} from './sessionStore';

export const ServicesContext = createContext<Services | null>(null);
export const StoresContext = createContext<Stores | null>(null);
/** Wraps the signed-in screens, which therefore never see a null session. */
export const SessionContext = createContext<Session | null>(null);

function useRequiredContext<Value>(
  context: Context<Value | null>,
  name: string,
): Value {
  const value = useContext(context);
  if (!value) throw new Error(`${name} has no provider above this component.`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useApi(): Api {
  return useServices().api;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useBrand(): Brand {
  return useSession().brand;
}

function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSessionStore<Slice>(
  selector: (state: SessionState) => Slice,
): Slice {
  return useStore(useStores().sessionStore, selector);
}

export function useQueryStore<Slice>(
  selector: (state: QueryState) => Slice,
): Slice {
  return useStore(useStores().queryStore, selector);
}

export function useActionStore<Slice>(
  selector: (state: ActionState) => Slice,
): Slice {
  return useStore(useStores().actionStore, selector);
}

export function useIsOnline(): boolean {
  return useStore(useStores().connectivityStore, state => state.isOnline);
}
