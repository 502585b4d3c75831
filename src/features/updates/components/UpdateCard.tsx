import {formatQuantity, type Update} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Divider} from '../../../components/ui/Divider';
import {Icon} from '../../../components/ui/Icon';
import {Pill} from '../../../components/ui/Pill';
import {spacing} from '../../../theme';
import {formatDayAndTime} from '../../../utils/dates';
import {capitalizeText, joinDetails} from '../../../utils/text';
import {getDeliveryStatus, listDeliveryLines} from '../describeDelivery';
import {SENT_SEGMENT_NAMES} from '../describeSegment';

interface UpdateCardProps {
  update: Update;
}

/** Takes focus, so that a hardware keyboard can scroll a list that has no controls. */
export function UpdateCard({update}: UpdateCardProps) {
  return (
    <Card accessible tabIndex={0} style={styles.card}>
      <View style={styles.lines}>
        <AppText variant="bodyBold">{update.text}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            capitalizeText(formatDayAndTime(update.sentAt)),
            update.sentByName,
          )}
        </AppText>
      </View>
      <Divider />
      <View style={styles.lines}>
        <View style={styles.row}>
          <AppText variant="captionBold" style={styles.text}>
            {joinDetails(
              SENT_SEGMENT_NAMES[update.segment],
              formatQuantity(update.recipientCount, 'recipient'),
            )}
          </AppText>
          <Pill {...getDeliveryStatus(update)} />
        </View>
        {listDeliveryLines(update).map(({icon, color, text}) => (
          <View key={icon} style={styles.row}>
            <Icon name={icon} size={18} color={color} />
            <AppText variant="caption" color={color} style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  lines: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
