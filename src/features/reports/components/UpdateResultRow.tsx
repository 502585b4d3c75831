import {formatCount, type Report} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {ProgressBar} from '../../../components/ui/ProgressBar';
import {spacing} from '../../../theme';
import {formatRelativeDay} from '../../../utils/dates';

interface UpdateResultRowProps {
  update: Report['updates'][number];
}

export function UpdateResultRow({update}: UpdateResultRowProps) {
  const {text, sentAt, visitorCount, recipientCount, isComplete} = update;
  return (
    <View accessible style={styles.row}>
      <View>
        <AppText variant="bodyBold">{text}</AppText>
        <AppText variant="caption" color="textMuted">
          Sent {formatRelativeDay(sentAt)}
        </AppText>
      </View>
      <ProgressBar value={visitorCount} total={recipientCount} />
      <AppText variant="caption">
        {formatCount(visitorCount)} of {formatCount(recipientCount)} visited{' '}
        {isComplete ? 'in the next seven days' : 'so far'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: spacing.md},
});
