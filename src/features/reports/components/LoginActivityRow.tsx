import {formatQuantity, type LoginActivity} from '@stampwell/domain';
import {ListRow} from '../../../components/ui/ListRow';
import {useBrand} from '../../../store/context';
import {joinDetails} from '../../../utils/text';

interface LoginActivityRowProps {
  login: LoginActivity;
}

export function LoginActivityRow({login}: LoginActivityRowProps) {
  const {programType} = useBrand();
  return (
    <ListRow
      icon="badge-account-outline"
      title={login.name}
      subtitle={joinDetails(
        formatQuantity(login.bills, 'bill'),
        programType === 'stamps' && formatQuantity(login.stamps, 'stamp'),
        formatQuantity(login.handOvers, 'hand-over'),
        formatQuantity(login.undos, 'undo'),
      )}
    />
  );
}
