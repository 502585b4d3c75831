import {formatCount, type Statement} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../../../components/ui/Divider';
import {spacing} from '../../../theme';
import {formatDelta} from '../../../utils/describeTransaction';
import {StatementLine} from './StatementLine';

interface StatementTableProps {
  statement: Statement;
}

export function StatementTable({statement}: StatementTableProps) {
  return (
    <View style={styles.table}>
      <StatementLine
        label="Opening balance"
        value={formatCount(statement.openingBalance)}
      />
      <StatementLine label="Earned" value={formatDelta(statement.earned)} />
      <StatementLine label="Used" value={formatDelta(-statement.used)} />
      <StatementLine
        label="Corrected"
        value={formatDelta(statement.corrected)}
      />
      <Divider />
      <StatementLine
        label="Closing balance"
        value={formatCount(statement.closingBalance)}
        isTotal
      />
      <StatementLine
        label="Gifts still owed today"
        value={formatCount(statement.giftsOwed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: spacing.md, paddingVertical: spacing.md},
});
