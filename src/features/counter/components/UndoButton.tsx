import type {PostingResult, Transaction} from '@stampwell/domain';
import {useState} from 'react';
import {ActionNotice} from '../../../components/common/ActionNotice';
import {Button, type ButtonProps} from '../../../components/ui/Button';
import {Dialog} from '../../../components/ui/Dialog';
import {useAction} from '../../../hooks/useAction';
import {useSecondsLeft} from '../../../hooks/useSecondsLeft';
import {useApi, useBrand} from '../../../store/context';
import {describeEntry} from '../../../utils/describeTransaction';

const UNDO_REASON = 'Undone at the counter';

interface UndoButtonProps extends Pick<
  ButtonProps,
  'variant' | 'isGuarded' | 'style'
> {
  transaction: Transaction;
  /** When the button disappears, in epoch milliseconds. */
  deadline: number;
  onUndone(result: PostingResult): void;
}

export function UndoButton({
  transaction,
  deadline,
  onUndone,
  ...buttonProps
}: UndoButtonProps) {
  const entryName = describeEntry(transaction, useBrand());
  const secondsLeft = useSecondsLeft(deadline);
  const [isConfirming, setIsConfirming] = useState(false);
  const reverseEntry = useAction(useApi().corrections.reverseTransaction, {
    onSaved(result) {
      setIsConfirming(false);
      onUndone(result);
    },
  });

  function closeDialog() {
    setIsConfirming(false);
    reverseEntry.clearFailure();
  }

  return (
    <>
      {secondsLeft > 0 && (
        <Button
          {...buttonProps}
          label="Undo"
          accessibilityLabel={`Undo ${entryName}`}
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Dialog
        isVisible={isConfirming}
        title="Undo this entry?"
        message={`${entryName}. Whatever it earned is taken back.`}
        confirmLabel="Undo it"
        cancelLabel="Keep it"
        isDestructive
        isPending={reverseEntry.isPending}
        onConfirm={() =>
          reverseEntry.run(
            {params: {id: transaction.id}, body: {reason: UNDO_REASON}},
            `Undo: ${entryName}`,
          )
        }
        onCancel={closeDialog}>
        <ActionNotice action={reverseEntry} />
      </Dialog>
    </>
  );
}
