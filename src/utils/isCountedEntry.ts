import type {Transaction} from '@stampwell/domain';

/** Whether an entry was applied to the balance. A pending or declined bill was not. */
export function isCountedEntry({status}: Transaction): boolean {
  return status === 'posted' || status === 'approved';
}
