import {formatCount, type Report} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {ProgressBar} from '../../../components/ui/ProgressBar';
import {spacing} from '../../../theme';
import {formatRelativeDay} from '../../../utils/dates';
import {ReportList} from './ReportList';

interface UpdateResultListProps {
  updates: Report['updates'];
}

export function UpdateResultList({updates}: UpdateResultListProps) {
  return (
    <ReportList
      title="Visits after updates"
      emptyMessage="No update was sent on these days.">
      {updates.map(
        ({id, text, sentAt, visitorCount, recipientCount, isComplete}) => (
          <View key={id} accessible style={styles.row}>
            <View>
              <AppText variant="bodyBold">{text}</AppText>
              <AppText variant="caption" color="textMuted">
                Sent {formatRelativeDay(sentAt)}
              </AppText>
            </View>
            <ProgressBar value={visitorCount} total={recipientCount} />
            <AppText variant="caption">
              {formatCount(visitorCount)} of {formatCount(recipientCount)}{' '}
              visited {isComplete ? 'in the next seven days' : 'so far'}
            </AppText>
          </View>
        ),
      )}
    </ReportList>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: spacing.md},
});
