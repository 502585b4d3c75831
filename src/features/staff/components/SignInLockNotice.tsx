import {type BrandSignIn, formatTime} from '@stampwell/domain';
import {TaskError} from '../../../components/common/TaskError';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useMutation} from '../../../hooks/useMutation';
import {useApi} from '../../../store/context';

interface SignInLockNoticeProps {
  signIn: BrandSignIn;
}

export function SignInLockNotice({signIn}: SignInLockNoticeProps) {
  const {isClosed, lockedUntil} = signIn;
  const reopenSignIn = useMutation(useApi().staff.reopenSignIn);
  const task = useAsyncTask();
  if (!isClosed && !lockedUntil) return null;

  return (
    <Notice
      tone="warning"
      icon="lock"
      title={
        lockedUntil
          ? `New phones cannot sign in until ${formatTime(lockedUntil)}`
          : 'Sign-in is closed to new phones'
      }
      message="Too many wrong PINs were tried. If it was not your staff, change the brand code instead.">
      <TaskError task={task} />
      <Button
        label="Reopen sign-in"
        isCompact
        isLoading={task.isPending}
        onPress={() => task.run(reopenSignIn.run)}
      />
    </Notice>
  );
}
