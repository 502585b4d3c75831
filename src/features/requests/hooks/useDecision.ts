import type {Transaction, Verdict} from '@stampwell/domain';
import {useEffect, useState} from 'react';
import {useAction} from '../../../hooks/useAction';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {useApi, useBrand, useServices} from '../../../store/context';
import {describeEntry} from '../../../utils/describeTransaction';
import {showToast} from '../../../utils/showToast';
import {capitalizeText} from '../../../utils/text';

/** Approves or declines a bill. `onDecided` is also called if someone else decided it first. */
export function useDecision(onDecided: (bill: Transaction) => void) {
  const brand = useBrand();
  const {haptics} = useServices();
  const [lastBill, setLastBill] = useState<Transaction>();

  const reportDecision = useLatestCallback(
    (tone: 'success' | 'warning', title: string) => {
      if (!lastBill) return;
      // The next bill's amount must stay in view beside its Approve button.
      showToast({
        tone,
        title,
        message: describeEntry(lastBill, brand),
        coversHeader: true,
      });
      onDecided(lastBill);
    },
  );

  const action = useAction(useApi().requests.decideRequest, {
    onSaved({status}) {
      haptics.play('success');
      reportDecision('success', capitalizeText(status));
    },
  });

  // Every other failure stays in `action`, for an `ActionNotice` beside the bill.
  const {failure} = action;
  useEffect(() => {
    if (
      failure?.status === 'refused' &&
      failure.refusal.code === 'already_decided'
    )
      reportDecision('warning', failure.refusal.message);
  }, [failure, reportDecision]);

  function decideBill(bill: Transaction, verdict: Verdict) {
    setLastBill(bill);
    return action.run(
      {params: {id: bill.id}, body: verdict},
      `${capitalizeText(verdict.decision)}: ${describeEntry(bill, brand)}`,
    );
  }

  return {action, billId: lastBill?.id, decideBill};
}
