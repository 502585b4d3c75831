import {getUnixTime} from 'date-fns';
import {mapValues} from 'es-toolkit';
import {type Context, runInTransaction} from '../../context';
import {hashContent} from '../contentHash';
import {getImageVersion} from '../images';
import {getPass, lockPassRow, savePassState, type WalletPass} from '../passes';
import {getPassSubject, type PassSubject} from '../subject';
import {buildPassLayout, type PassLayout} from './passLayout';
import {advanceUpdateTags} from './registrations';

interface AppleState {
  contentHash: string;
  /** Unix seconds. Each version has its own, because HTTP dates have no fractions. */
  modifiedAt: number;
  /** By field key, for the fields that may cause a notice. */
  valueHashes: Record<string, string>;
  /** The one field with a changeMessage. With several, Wallet shows a generic notice. */
  noticeKey: string | undefined;
}

export interface PassVersion {
  pass: WalletPass;
  subject: PassSubject;
  layout: PassLayout;
  state: AppleState;
}

function buildNextState(
  previous: AppleState | null,
  layout: PassLayout,
  contentHash: string,
  now: Date,
): AppleState {
  const fields = Object.values(layout.fields).flat();
  const valueHashes = mapValues(layout.changeMessages, (_message, key) =>
    hashContent(fields.find(field => field.key === key)?.value),
  );
  const changedKey =
    previous &&
    Object.keys(valueHashes).find(
      key => valueHashes[key] !== previous.valueHashes[key],
    );
  return {
    contentHash,
    modifiedAt: Math.max(getUnixTime(now), (previous?.modifiedAt ?? 0) + 1),
    valueHashes,
    // A silent version keeps the key, for an iPhone that did not fetch the previous one.
    noticeKey: changedKey ?? previous?.noticeKey,
  };
}

/** Returns the pass as it is now, recording a new version if its content has changed. */
export function refreshPassVersion(
  context: Context,
  passId: string,
): Promise<PassVersion> {
  return runInTransaction(context, async tx => {
    // Reading under the lock ensures that a later version never holds older content.
    await lockPassRow(tx.db, passId);
    const pass = await getPass<AppleState>(tx.db, 'apple', passId);
    const subject = await getPassSubject(tx, pass);
    const layout = buildPassLayout(subject);
    const contentHash = hashContent([
      layout,
      subject.brand.name,
      getImageVersion(subject.brand),
    ]);
    if (pass.state?.contentHash === contentHash)
      return {pass, subject, layout, state: pass.state};

    const state = buildNextState(
      pass.state,
      layout,
      contentHash,
      tx.clock.now(),
    );
    await savePassState(tx.db, passId, state);
    await advanceUpdateTags(tx.db, passId);
    return {pass, subject, layout, state};
  });
}
