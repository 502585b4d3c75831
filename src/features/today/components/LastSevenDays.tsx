import {
  formatDay,
  formatMoney,
  formatQuantity,
  type TodaySummary,
} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {BarChart} from '../../../components/chart/BarChart';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {useBrand} from '../../../store/context';
import {spacing} from '../../../theme';

interface LastSevenDaysProps {
  summary: TodaySummary;
  onOpenReports(): void;
}

export function LastSevenDays({summary, onOpenReports}: LastSevenDaysProps) {
  const brand = useBrand();
  // A stamp card needs no bills, so its spend can be zero on a busy day.
  const showsVisits = brand.programType === 'stamps';
  const bars = summary.lastSevenDays.map(({day, visits, moneySpent}) => ({
    label: formatDay(day, 'EEE d MMM'),
    axisLabel: formatDay(day, 'EEE'),
    value: showsVisits ? visits : Number(moneySpent),
    valueText: showsVisits
      ? formatQuantity(visits, 'visit')
      : formatMoney(moneySpent, brand),
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyBold" style={styles.title}>
          Last 7 days
        </AppText>
        <Button label="Reports" variant="text" onPress={onOpenReports} />
      </View>
      <BarChart
        label="Last 7 days"
        bars={bars}
        defaultIndex={bars.length - 1}
        emptyMessage="Serve customers at the counter, and each day appears here."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
