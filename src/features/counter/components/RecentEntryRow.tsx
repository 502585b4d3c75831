import type {RecentEntry} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../../components/ui/ListRow';
import {Pill} from '../../../components/ui/Pill';
import {useBrand} from '../../../store/context';
import {formatRecentTime} from '../../../utils/dates';
import {
  getTransactionLabel,
  getTransactionNote,
  getTransactionPill,
} from '../../../utils/describeTransaction';
import {showToast} from '../../../utils/showToast';
import {joinDetails} from '../../../utils/text';
import {UndoButton} from './UndoButton';

interface RecentEntryRowProps {
  entry: RecentEntry;
  /** When `entry.undoSecondsLeft` was current, in epoch milliseconds. */
  fetchedAt: number;
}

export function RecentEntryRow({entry, fetchedAt}: RecentEntryRowProps) {
  const brand = useBrand();
  const {icon, title} = getTransactionLabel(entry, brand);
  const pill = getTransactionPill(entry);

  return (
    <ListRow
      icon={icon}
      title={entry.customerName}
      subtitle={joinDetails(title, formatRecentTime(entry.createdAt))}
      note={getTransactionNote(entry, brand)}
      trailing={
        <View style={styles.trailing}>
          {pill && <Pill {...pill} />}
          <UndoButton
            transaction={entry}
            deadline={fetchedAt + entry.undoSecondsLeft * 1000}
            variant="text"
            onUndone={() => showToast({tone: 'success', title: 'Undone'})}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end'},
});
