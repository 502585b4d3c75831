import {
  formatBalance,
  formatMoney,
  getDay,
  type Transaction,
} from '@stampwell/domain';
import {useBrand} from '../../../store/context';
import {formatDayAndTime, formatRelativeDay} from '../../../utils/dates';
import {
  formatDelta,
  getTransactionPill,
} from '../../../utils/describeTransaction';
import {capitalizeText, joinDetails} from '../../../utils/text';
import {FactList} from './FactList';

interface EntryFactsProps {
  entry: Transaction;
}

export function EntryFacts({entry}: EntryFactsProps) {
  const brand = useBrand();
  const {createdAt, occurredAt, decidedAt, refundedAmount, balanceAfter} =
    entry;
  const isBackdated = getDay(occurredAt) !== getDay(createdAt);
  const isCounted = balanceAfter !== null;
  const decisionLabel = entry.status === 'declined' ? 'Declined' : 'Approved';

  return (
    <FactList
      facts={{
        Status: getTransactionPill(entry)?.label ?? null,
        Recorded: capitalizeText(formatDayAndTime(createdAt)),
        By: entry.actorName,
        'Counts for':
          isBackdated && capitalizeText(formatRelativeDay(occurredAt)),
        [decisionLabel]:
          decidedAt &&
          joinDetails(
            capitalizeText(formatDayAndTime(decidedAt)),
            entry.decidedByName,
          ),
        Reason: entry.declineReason ?? entry.reason,
        [capitalizeText(brand.programType)]:
          isCounted &&
          entry.pointsDelta !== 0 &&
          formatDelta(entry.pointsDelta),
        'Balance after':
          isCounted && formatBalance(balanceAfter, brand.programType),
        'Refunded since': refundedAmount && formatMoney(refundedAmount, brand),
      }}
    />
  );
}
