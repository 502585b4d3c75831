import type {Session, SignInResult} from '@stampwell/domain';
import {createStore} from 'zustand';
import {readJson, writeJson} from '../services/jsonStorage';
import type {Services} from '../services/types';
import {ignoreError} from '../utils/ignoreError';

const SECURE_KEYS = {token: 'sessionToken', phoneKey: 'phoneKey'};
const STORAGE_KEYS = {session: 'session', brandCode: 'brandCode'};
const SWITCH_FAILED_MESSAGE =
  'This phone could not save the change of brand. Please sign in again.';

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  token: string | null;
  /** The brand code of the last staff session on this phone. It outlives sign-out. */
  brandCode: string | null;
  /** Why the last session ended, unless the user signed out. */
  endMessage: string | null;
  restoreSession(): Promise<void>;
  refreshSession(): Promise<void>;
  signInMember(credentials: {email: string; code: string}): Promise<void>;
  signInStaff(credentials: {brandCode: string; pin: string}): Promise<void>;
  switchBrand(brandId: string): Promise<void>;
  signOut(): Promise<void>;
}

/** Identifies one user in one brand. Cached data belongs to a scope. */
export function getSessionScope({brand, user}: Session): string {
  return `${brand.id}/${user.id}`;
}

/** `onSessionChange` prepares the other stores, before any screen of the new session renders. */
export function createSessionStore(
  {api, secureStorage}: Services,
  onSessionChange: (session: Session | null) => Promise<unknown>,
) {
  return createStore<SessionState>((set, get) => {
    async function activateSession(token: string, session: Session) {
      await onSessionChange(session);
      api.setToken(token);
      set({token, session, endMessage: null});
    }

    async function saveSession(session: Session) {
      await writeJson(STORAGE_KEYS.session, session);
      if (session.role !== 'staff') return;
      set({brandCode: session.brand.code});
      await writeJson(STORAGE_KEYS.brandCode, session.brand.code);
    }

    async function startSession({token, ...session}: SignInResult) {
      // An interrupted write must not pair this token with the previous brand's session.
      await writeJson(STORAGE_KEYS.session, null);
      await secureStorage.setItem(SECURE_KEYS.token, token);
      await saveSession(session);
      await activateSession(token, session);
    }

    async function endSession(endMessage: string | null) {
      api.setToken(null);
      set({token: null, session: null, endMessage});
      await Promise.allSettled([
        onSessionChange(null),
        secureStorage.removeItem(SECURE_KEYS.token),
        writeJson(STORAGE_KEYS.session, null),
      ]);
    }

    api.onUnauthorized(endSession);

    return {
      isRestored: false,
      session: null,
      token: null,
      brandCode: null,
      endMessage: null,

      async restoreSession() {
        // Unreadable storage leads to the sign-in screen.
        const [token, session, brandCode = null] = await Promise.all([
          secureStorage.getItem(SECURE_KEYS.token).catch(ignoreError),
          readJson<Session>(STORAGE_KEYS.session).catch(ignoreError),
          readJson<string>(STORAGE_KEYS.brandCode).catch(ignoreError),
        ]);
        if (token && session) {
          await activateSession(token, session);
        } else if (token) {
          // The iOS keychain outlives an uninstall, and AsyncStorage does not.
          await endSession(null);
        }
        set({isRestored: true, brandCode});
      },

      async refreshSession() {
        const {token} = get();
        // The stored session stands until the server can be reached.
        const session = await api.auth.getSession().catch(ignoreError);
        if (!session || get().token !== token) return;
        // A new object would render every screen again.
        if (JSON.stringify(session) === JSON.stringify(get().session)) return;
        set({session});
        await saveSession(session).catch(ignoreError);
      },

      async signInMember(credentials) {
        await startSession(await api.auth.verifyEmailCode({body: credentials}));
      },

      async signInStaff(credentials) {
        const storedPhoneKey = await secureStorage
          .getItem(SECURE_KEYS.phoneKey)
          .catch(ignoreError);
        const {phoneKey, ...result} = await api.auth.signInStaff({
          body: {...credentials, phoneKey: storedPhoneKey},
        });
        await secureStorage.setItem(SECURE_KEYS.phoneKey, phoneKey);
        await startSession(result);
      },

      async switchBrand(brandId) {
        const result = await api.auth.switchBrand({body: {brandId}});
        // The previous token has ended, and a 401 for it must not end the new session.
        api.setToken(null);
        await startSession(result).catch(() =>
          endSession(SWITCH_FAILED_MESSAGE),
        );
      },

      async signOut() {
        // Signing out works offline: the token is erased here and expires on the server.
        api.auth.signOut().catch(ignoreError);
        await endSession(null);
      },
    };
  });
}
