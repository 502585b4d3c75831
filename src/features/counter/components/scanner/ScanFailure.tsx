import type {ActionFailure} from '../../../../store/actionTypes';
import {describeFailure} from '../../../../utils/describeFailure';
import {ScanResult} from './ScanResult';

interface ScanFailureProps {
  failure: ActionFailure;
  isRetrying: boolean;
  onRetry(): void;
  onNext(): void;
}

/** A check-in that was not saved, or is not confirmed. */
export function ScanFailure({
  failure,
  isRetrying,
  onRetry,
  onNext,
}: ScanFailureProps) {
  const {tone, title, message} = describeFailure(failure);
  return (
    <ScanResult
      summary={{tone, icon: 'cloud-off-outline', title, detail: message}}
      mainAction={{label: 'Try again', isLoading: isRetrying, onPress: onRetry}}
      secondaryAction={{
        label: 'Scan another ticket',
        isDisabled: isRetrying,
        onPress: onNext,
      }}
    />
  );
}
