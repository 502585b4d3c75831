import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/ui/Button';
import {EntranceView} from '../../../components/ui/EntranceView';
import {Notice} from '../../../components/ui/Notice';
import {useActionStore, useBrand} from '../../../store/context';
import {radii, shadows, spacing} from '../../../theme';
import {describeFailure} from '../../../utils/describeFailure';
import {describeLateResult} from '../summaries/describeLateResult';

/** Shows an outcome that arrived after its screen had closed, until it is acknowledged. */
export function ActionReportCard() {
  const insets = useSafeAreaInsets();
  const brand = useBrand();
  const report = useActionStore(state => state.reports[0]);
  const dismissReport = useActionStore(state => state.dismissReport);
  if (!report) return null;

  const {outcome} = report;
  const {tone, title, message} =
    outcome.status === 'saved'
      ? describeLateResult(outcome.result, brand)
      : describeFailure(outcome);
  return (
    <EntranceView
      entrance="slideDown"
      style={[styles.card, {top: insets.top + spacing.sm}]}>
      <Notice
        tone={tone}
        title={title}
        message={[report.description, message].filter(Boolean).join('. ')}>
        <Button
          label="OK"
          variant="inverse"
          isCompact
          onPress={() => dismissReport(report)}
        />
      </Notice>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
