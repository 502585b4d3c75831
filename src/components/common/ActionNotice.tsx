import type {ActionStatus} from '../../hooks/useAction';
import {describeFailure} from '../../utils/describeFailure';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';

interface ActionNoticeProps {
  action: ActionStatus;
}

/** Says why a `useAction` was not saved, or that it is unconfirmed. Place it by the action's button. */
export function ActionNotice({action}: ActionNoticeProps) {
  const {failure, isPending, retry} = action;
  if (!failure) return null;

  return (
    <Notice {...describeFailure(failure)}>
      {failure.status === 'unconfirmed' && (
        <Button
          label="Try again"
          isCompact
          isLoading={isPending}
          onPress={retry}
        />
      )}
    </Notice>
  );
}
