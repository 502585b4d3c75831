import {formatQuantity, Refusal} from '@stampwell/domain';
import {ActionNotice} from '../../../components/common/ActionNotice';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import type {ActionStatus} from '../../../hooks/useAction';
import {describeError} from '../../../services/api/errors';
import type {SegmentPreview} from '../hooks/useSegmentPreviews';

interface SendButtonProps {
  preview: SegmentPreview;
  sendAction: ActionStatus;
  onPress(): void;
}

/** The refusal that the server would return. */
function predictRefusal({data}: SegmentPreview): Refusal | undefined {
  if (data?.remainingToday === 0) return new Refusal('update_limit');
  if (data?.recipientCount === 0) return new Refusal('no_recipients');
  return undefined;
}

/** Names the number of recipients, or says why the update cannot be sent. */
export function SendButton({preview, sendAction, onPress}: SendButtonProps) {
  const {data, error, isFetching, refresh} = preview;
  const refusal = predictRefusal(preview);

  if (!data && error) {
    return (
      <Notice
        tone="warning"
        title="Could not count the recipients"
        message={describeError(error)}>
        <Button
          label="Try again"
          isCompact
          isLoading={isFetching}
          onPress={refresh}
        />
      </Notice>
    );
  }
  const canSend = data && !refusal;
  return (
    <>
      <ActionNotice action={sendAction} />
      {refusal && sendAction.failure?.status !== 'refused' && (
        <AppText variant="captionBold" color="warning" isCentered>
          {refusal.message}
        </AppText>
      )}
      <Button
        label={
          canSend
            ? `Send to ${formatQuantity(data.recipientCount, 'customer')}`
            : 'Send'
        }
        icon="send"
        isDisabled={!canSend}
        onPress={onPress}
      />
    </>
  );
}
