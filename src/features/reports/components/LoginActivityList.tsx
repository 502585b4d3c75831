import {formatQuantity, type LoginActivity} from '@stampwell/domain';
import {ListRow} from '../../../components/ui/ListRow';
import {useBrand} from '../../../store/context';
import {joinDetails} from '../../../utils/text';
import {ReportList} from './ReportList';

interface LoginActivityListProps {
  logins: LoginActivity[];
}

export function LoginActivityList({logins}: LoginActivityListProps) {
  const {programType} = useBrand();
  return (
    <ReportList
      title="Logins"
      emptyMessage="Nobody made an entry on these days.">
      {logins.map(login => (
        <ListRow
          key={login.id}
          icon="badge-account-outline"
          title={login.name}
          subtitle={joinDetails(
            formatQuantity(login.bills, 'bill'),
            programType === 'stamps' && formatQuantity(login.stamps, 'stamp'),
            formatQuantity(login.handOvers, 'hand-over'),
            formatQuantity(login.undos, 'undo'),
          )}
        />
      ))}
    </ReportList>
  );
}
