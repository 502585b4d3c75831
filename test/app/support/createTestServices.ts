import {randomUUID} from 'node:crypto';
import {createApi} from '../../../src/services/api/createApi';
import {createEmitter} from '../../../src/utils/emitter';
import {createLocalPushService} from './createLocalPushService';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

/** The app's services, with the real API client over an axios `adapter`. */
export function createTestServices(adapter) {
  return {
    api: createApi({serverUrl: 'http://stampwell.test', adapter}),
    push: createLocalPushService(),
    secureStorage: createMemoryStorage(),
    connectivity: createEmitter(),
    brightness: {
      maximize: jest.fn(async () => {}),
      restore: jest.fn(async () => {}),
    },
    haptics: {play: jest.fn()},
    openSettings: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    generateId: randomUUID,
  };
}
