import {Refusal, type Session} from '@stampwell/domain';
import {createStore} from 'zustand';
import {ConnectionError} from '../services/api/errors';
import {readJson, writeJson} from '../services/jsonStorage';
import type {Services} from '../services/types';
import type {Unsubscribe} from '../utils/emitter';
import {ignoreError} from '../utils/ignoreError';
import type {
  ActionOutcome,
  ActionReport,
  ActionRequest,
  PendingAction,
  SettledOutcome,
  UnconfirmedOutcome,
} from './actionTypes';
import {fetchSettledOutcome} from './fetchSettledOutcome';

const STORAGE_KEY = 'pendingActions';

type Settlement = Promise<SettledOutcome | UnconfirmedOutcome>;
type OutcomeListener = (outcome: SettledOutcome) => void;

interface ActionRun {
  outcome: Promise<ActionOutcome>;
  latestRequest?: ActionRequest;
}

export interface ActionState {
  /** The brand's actions that were sent and could not be settled yet. */
  unconfirmedActions: PendingAction[];
  reports: ActionReport[];
  /** Loads the keys of the session's brand. Any of its users can settle them. */
  setSession(session: Session | null): Promise<void>;
  /**
   * Sends an action at most once. It never rejects, and never queues. A repeat of an action
   * in progress takes over its outcome, and the earlier call resolves to undefined.
   */
  runAction(request: ActionRequest): Promise<ActionOutcome | undefined>;
  settleUnconfirmedActions(): Promise<void>;
  /** Sends the outcome of `key` to `listener` instead of `reports`. */
  watchAction(key: string, listener: OutcomeListener): Unsubscribe;
  addReport(report: ActionReport): void;
  dismissReport(report: ActionReport): void;
}

export function createActionStore(
  {api, generateId}: Services,
  invalidateQueries: () => void,
) {
  const listeners = new Map<string, OutcomeListener>();
  const settlements = new Map<string, Settlement>();
  const runsInProgress = new Map<string, ActionRun>();
  /** Mirrors storage. It includes requests in flight and other brands' actions. */
  let storedActions: PendingAction[] = [];
  let currentSession: Session | null = null;

  function isInCurrentBrand({brandId}: PendingAction) {
    return brandId === currentSession?.brand.id;
  }

  return createStore<ActionState>((set, get) => {
    function isUnconfirmed(action: PendingAction) {
      return get().unconfirmedActions.some(({key}) => key === action.key);
    }

    function storeActions(actions: PendingAction[]) {
      storedActions = actions;
      return writeJson(STORAGE_KEY, actions);
    }

    function removeAction(action: PendingAction) {
      const isOther = (other: PendingAction) => other.key !== action.key;
      // A key that stays in storage is settled again later, which is harmless.
      storeActions(storedActions.filter(isOther)).catch(ignoreError);
      if (isUnconfirmed(action)) {
        set({unconfirmedActions: get().unconfirmedActions.filter(isOther)});
      }
    }

    async function requestSettlement(action: PendingAction): Settlement {
      // Another brand's session would get "not saved" for a key that it does not own.
      const outcome =
        isInCurrentBrand(action) && (await fetchSettledOutcome(api, action));
      if (outcome && isInCurrentBrand(action)) {
        removeAction(action);
        listeners.get(action.key)?.(outcome);
        return outcome;
      }
      if (isInCurrentBrand(action) && !isUnconfirmed(action)) {
        set({unconfirmedActions: [...get().unconfirmedActions, action]});
      }
      return {status: 'unconfirmed', key: action.key};
    }

    /** Concurrent callers share one request, so they all get the same outcome. */
    function settleAction(action: PendingAction): Settlement {
      const settlement =
        settlements.get(action.key) ??
        requestSettlement(action).finally(() => settlements.delete(action.key));
      settlements.set(action.key, settlement);
      return settlement;
    }

    async function settleAndReport(action: PendingAction) {
      const {key, description} = action;
      if (settlements.has(key)) return;
      const outcome = await settleAction(action);
      if (outcome.status === 'unconfirmed') return;

      if (!listeners.has(key)) get().addReport({description, outcome});
      invalidateQueries();
    }

    async function sendAction({
      send,
      ...request
    }: ActionRequest): Promise<ActionOutcome> {
      const session = currentSession;
      const health = await api.system.checkHealth().catch(ignoreError);
      if (!health || !session || session !== currentSession) {
        return {status: 'not_saved', cause: 'connection'};
      }

      const action = {
        ...request,
        key: generateId(),
        brandId: session.brand.id,
        sentAt: Date.now(),
      };
      try {
        await storeActions([...storedActions, action]);
      } catch {
        removeAction(action);
        return {status: 'not_saved', cause: 'storage'};
      }

      try {
        const result = await send(action.key);
        removeAction(action);
        return {status: 'saved', result};
      } catch (error) {
        if (error instanceof Refusal) {
          removeAction(action);
          return {status: 'refused', refusal: error};
        }
        const outcome = await settleAction(action);
        const isServerError =
          error instanceof ConnectionError && error.status !== undefined;
        return outcome.status === 'not_saved' && isServerError
          ? {...outcome, cause: 'server'}
          : outcome;
      }
    }

    async function settleOrSend(request: ActionRequest) {
      // A repeat of an unconfirmed action is sent only after the server has closed the first key.
      const earlierAction = get().unconfirmedActions.find(
        action => action.fingerprint === request.fingerprint,
      );
      const earlierOutcome =
        earlierAction && (await settleAction(earlierAction));
      const outcome =
        earlierOutcome && earlierOutcome.status !== 'not_saved'
          ? earlierOutcome
          : await sendAction(request);

      // A refusal such as "Already decided" also means that the screen is out of date.
      if (outcome.status === 'saved' || outcome.status === 'refused')
        invalidateQueries();
      return outcome;
    }

    return {
      unconfirmedActions: [],
      reports: [],

      async setSession(session) {
        currentSession = session;
        storedActions =
          (await readJson<PendingAction[]>(STORAGE_KEY).catch(ignoreError)) ??
          [];
        set({
          unconfirmedActions: storedActions.filter(isInCurrentBrand),
          reports: [],
        });
      },

      async runAction(request) {
        const runKey = `${currentSession?.brand.id} ${request.fingerprint}`;
        const run = runsInProgress.get(runKey) ?? {
          outcome: settleOrSend(request).finally(() =>
            runsInProgress.delete(runKey),
          ),
        };
        run.latestRequest = request;
        runsInProgress.set(runKey, run);

        const outcome = await run.outcome;
        return run.latestRequest === request ? outcome : undefined;
      },

      async settleUnconfirmedActions() {
        await Promise.all(get().unconfirmedActions.map(settleAndReport));
      },

      watchAction(key, listener) {
        listeners.set(key, listener);
        return () => void listeners.delete(key);
      },

      addReport: report => set({reports: [...get().reports, report]}),
      dismissReport: report =>
        set({reports: get().reports.filter(other => other !== report)}),
    };
  });
}
