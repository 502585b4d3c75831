import {requestEndpoints, type Transaction} from '@stampwell/domain';
import {ActionNotice} from '../../../components/common/ActionNotice';
import {SuggestionField} from '../../../components/common/SuggestionField';
import {AppText} from '../../../components/ui/AppText';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useBrand} from '../../../store/context';
import {describeEntry} from '../../../utils/describeTransaction';
import {useDecision} from '../hooks/useDecision';

const REASONS = [
  'Wrong amount',
  'Entered twice',
  'Wrong customer',
  'No receipt',
];

interface DeclineSheetProps {
  bill: Transaction;
  onDecided(): void;
  onClose(): void;
}

export function DeclineSheet({bill, onDecided, onClose}: DeclineSheetProps) {
  const brand = useBrand();
  const {action, decideBill} = useDecision(() => {
    onClose();
    onDecided();
  });
  const {control, formState, submit} = useSchemaForm({
    schema: requestEndpoints.decideRequest.body,
    defaultValues: {decision: 'decline', reason: ''},
    onSubmit: verdict => decideBill(bill, verdict),
  });

  return (
    <BottomSheet
      isVisible
      title="Decline this bill?"
      hasUnsavedChanges={formState.isDirty && !action.isUnresolved}
      onClose={onClose}>
      <AppText color="textMuted">
        {describeEntry(bill, brand)}. It stays in their history and earns
        nothing.
      </AppText>
      <SuggestionField
        control={control}
        name="reason"
        label="Reason (optional)"
        suggestions={REASONS}
        readOnly={action.isUnresolved}
      />
      <ActionNotice action={action} />
      <Button
        label="Decline the bill"
        variant="danger"
        isLoading={action.isPending}
        onPress={submit}
      />
    </BottomSheet>
  );
}
