import type {
  Brand,
  CheckInResult,
  PostingResult,
  Redemption,
} from '@stampwell/domain';
import type {NoticeProps} from '../../../components/ui/Notice';
import {joinDetails} from '../../../utils/text';
import type {ResultSummary} from './resultSummary';
import {summarizeCheckIn} from './summarizeCheckIn';
import {
  type CounterResult,
  summarizeCounterResult,
} from './summarizeCounterResult';

function toNotice({
  tone,
  title,
  detail,
  highlight,
}: ResultSummary): NoticeProps {
  return {tone, title, message: joinDetails(detail, highlight)};
}

/** Describes the result of any action, for when its own screen has closed. */
export function describeLateResult(
  savedResult: unknown,
  brand: Brand,
): NoticeProps {
  const {
    result,
    alreadyRedeemed,
    transaction,
  }: Partial<CheckInResult & Redemption & PostingResult> = Object(savedResult);

  if (result) return toNotice(summarizeCheckIn(savedResult as CheckInResult));
  if (alreadyRedeemed || transaction?.status === 'pending')
    return toNotice(
      summarizeCounterResult(savedResult as CounterResult, brand),
    );
  return {tone: 'success', title: 'Confirmed – it was saved'};
}
