import type {Context} from '../../context';
import {
  type ActionKey,
  replayAction,
  runAction,
} from '../../features/actions/actionKeys';
import {computeHash} from '../../secrets';

/**
 * Runs `work` in a transaction, and answers a double submit with the first result.
 * The result is stored as JSON, so it must hold identifiers only: nothing personal or secret.
 */
export async function runOnce<Result extends object>(
  context: Context,
  brandId: string,
  submissionKey: string,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  const actionKey: ActionKey = {
    brandId,
    key: submissionKey,
    requestHash: computeHash(submissionKey),
  };
  try {
    return await runAction(context, actionKey, work);
  } catch (error) {
    return (await replayAction(context, actionKey, error)) as Result;
  }
}
