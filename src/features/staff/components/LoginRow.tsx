import {formatQuantity, formatTime, type StaffLogin} from '@stampwell/domain';
import type {IconName} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Pill, type PillProps} from '../../../components/ui/Pill';
import {formatRelativeDay} from '../../../utils/dates';

interface LoginRowProps {
  login: StaffLogin;
  onPress(): void;
}

interface LoginState extends PillProps {
  icon: IconName;
  detail: string;
}

function describeLoginState({
  active,
  lockedUntil,
  failedAttempts,
  createdAt,
}: StaffLogin): LoginState {
  if (!active) {
    return {
      label: 'Off',
      tone: 'neutral',
      icon: 'account-off-outline',
      detail: 'Cannot sign in',
    };
  }
  if (lockedUntil) {
    return {
      label: 'Locked',
      tone: 'warning',
      icon: 'lock-outline',
      detail: `Locked until ${formatTime(lockedUntil)}`,
    };
  }
  return {
    label: 'Active',
    tone: 'success',
    icon: 'account-outline',
    detail:
      failedAttempts > 0
        ? `${formatQuantity(failedAttempts, 'wrong PIN')} in the last hour`
        : `Added ${formatRelativeDay(createdAt)}`,
  };
}

export function LoginRow({login, onPress}: LoginRowProps) {
  const {label, tone, icon, detail} = describeLoginState(login);
  return (
    <ListRow
      icon={icon}
      iconTone={tone === 'success' ? 'accent' : tone}
      title={login.name}
      subtitle={detail}
      trailing={<Pill label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
