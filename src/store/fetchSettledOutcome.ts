import {ACTION_KEY_RETENTION_DAYS} from '@stampwell/domain';
import {millisecondsInDay} from 'date-fns/constants';
import type {Api} from '../services/api/types';
import {ignoreError} from '../utils/ignoreError';
import type {PendingAction, SettledOutcome} from './actionTypes';

/** Asks the server what became of `action`. Resolves to undefined if it does not say. */
export async function fetchSettledOutcome(
  api: Api,
  {key, sentAt}: PendingAction,
): Promise<SettledOutcome | undefined> {
  const response = await api.system
    .settleAction({params: {key}})
    .catch(ignoreError);
  if (!response) return undefined;
  if (response.saved) return {status: 'saved', result: response.result};

  const ageInDays = (Date.now() - sentAt) / millisecondsInDay;
  return ageInDays >= ACTION_KEY_RETENTION_DAYS
    ? {status: 'expired'}
    : {status: 'not_saved', cause: 'connection'};
}
