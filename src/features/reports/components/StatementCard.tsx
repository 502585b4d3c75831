import {formatCount, type Statement} from '@stampwell/domain';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/ui/Card';
import {Divider} from '../../../components/ui/Divider';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useBrand} from '../../../store/context';
import {spacing} from '../../../theme';
import {formatDelta} from '../../../utils/describeTransaction';
import {capitalizeText} from '../../../utils/text';
import {StatementLine} from './StatementLine';

interface StatementCardProps {
  statement: Statement;
}

export function StatementCard({statement}: StatementCardProps) {
  const {programType} = useBrand();
  return (
    <>
      <SectionTitle>{`${capitalizeText(programType)} statement`}</SectionTitle>
      <Card style={styles.card}>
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
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
