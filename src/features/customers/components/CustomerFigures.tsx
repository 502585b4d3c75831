import {type Customer, formatCount, formatMoney} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {useBrand} from '../../../store/context';
import {spacing} from '../../../theme';
import {formatRelativeDay} from '../../../utils/dates';
import {capitalizeText} from '../../../utils/text';

interface CustomerFiguresProps {
  customer: Customer;
}

export function CustomerFigures({customer}: CustomerFiguresProps) {
  const {visits, totalSpend, lastVisitAt} = customer;
  const figures = [
    {label: 'Visits', value: formatCount(visits)},
    {label: 'Spent', value: formatMoney(totalSpend, useBrand())},
    {
      label: 'Last visit',
      value: lastVisitAt
        ? capitalizeText(formatRelativeDay(lastVisitAt))
        : 'None yet',
    },
  ];

  return (
    <Card style={styles.card}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <AppText variant="subtitle">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long figure takes the width that it needs, and moves the last one to a second line.
  card: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  figure: {flexGrow: 1, minWidth: '25%', alignItems: 'center'},
});
