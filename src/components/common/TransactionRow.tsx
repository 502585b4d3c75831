import type {Transaction} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {useBrand} from '../../store/context';
import {formatDayAndTime} from '../../utils/dates';
import {
  formatDelta,
  getTransactionLabel,
  getTransactionNote,
  getTransactionPill,
} from '../../utils/describeTransaction';
import {isCountedEntry} from '../../utils/isCountedEntry';
import {capitalizeText, joinDetails} from '../../utils/text';
import {AppText} from '../ui/AppText';
import {ListRow} from '../ui/ListRow';
import {Pill} from '../ui/Pill';

/** A longer change goes under the title, where it cannot cut the bill's amount short. */
const MAX_TRAILING_DELTA_LENGTH = '+99,999'.length;

interface TransactionRowProps {
  transaction: Transaction;
  onPress?(): void;
}

/** One entry of a customer's history. */
export function TransactionRow({transaction, onPress}: TransactionRowProps) {
  const brand = useBrand();
  const {pointsDelta, createdAt, actorName} = transaction;
  const pill = getTransactionPill(transaction);
  const changedBalance = pointsDelta !== 0 && isCountedEntry(transaction);
  const delta = changedBalance ? formatDelta(pointsDelta) : '';
  const isDeltaLong = delta.length > MAX_TRAILING_DELTA_LENGTH;

  return (
    <ListRow
      {...getTransactionLabel(transaction, brand)}
      subtitle={joinDetails(
        capitalizeText(formatDayAndTime(createdAt)),
        actorName,
      )}
      note={joinDetails(
        isDeltaLong && `${delta} ${brand.programType}`,
        getTransactionNote(transaction, brand),
      )}
      onPress={onPress}
      trailing={
        <View style={styles.trailing}>
          {changedBalance && !isDeltaLong && (
            <AppText
              variant="bodyBold"
              color={pointsDelta > 0 ? 'success' : 'text'}>
              {delta}
            </AppText>
          )}
          {pill && <Pill {...pill} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end'},
});
