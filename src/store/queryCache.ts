import AsyncStorage from '@react-native-async-storage/async-storage';
import {writeJson} from '../services/jsonStorage';
import {ignoreError} from '../utils/ignoreError';

const KEY_PREFIX = 'query:';
/** Increment this when a response changes shape, so that older entries are discarded. */
const CACHE_VERSION = 1;

interface CachedQuery {
  key: string;
  endpointId: string;
  firstPage: unknown;
  updatedAt: number;
}

function getScopePrefix(scope: string): string {
  return `${KEY_PREFIX}${CACHE_VERSION}:${scope}:`;
}

/** Deletes the entries of every other scope, and returns those of `scope`. */
export async function openQueryCache(
  scope: string | null,
): Promise<CachedQuery[]> {
  const allKeys = await AsyncStorage.getAllKeys();
  const isInScope = (key: string) =>
    scope !== null && key.startsWith(getScopePrefix(scope));

  await Promise.all(
    allKeys
      .filter(key => key.startsWith(KEY_PREFIX) && !isInScope(key))
      .map(key => AsyncStorage.removeItem(key)),
  );
  const pairs = await AsyncStorage.multiGet(allKeys.filter(isInScope));
  return pairs.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
}

export function writeCachedQuery(scope: string, query: CachedQuery): void {
  writeJson(getScopePrefix(scope) + query.key, query).catch(ignoreError);
}

export function deleteCachedQuery(scope: string, key: string): void {
  AsyncStorage.removeItem(getScopePrefix(scope) + key).catch(ignoreError);
}
