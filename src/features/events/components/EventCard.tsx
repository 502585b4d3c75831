import {type BrandEvent, formatDay, getDay} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Touchable} from '../../../components/ui/Touchable';
import {colors, radii, sizes, spacing} from '../../../theme';
import {formatEventTime} from '../describeEvent';
import {Attendance} from './Attendance';

interface EventCardProps {
  event: BrandEvent;
  onPress(): void;
}

export function EventCard({event, onPress}: EventCardProps) {
  const day = getDay(event.startsAt);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <View aria-hidden style={styles.date}>
            <AppText variant="title" color="primary" allowFontScaling={false}>
              {formatDay(day, 'd')}
            </AppText>
            <AppText variant="micro" color="accent" allowFontScaling={false}>
              {formatDay(day, 'MMM').toUpperCase()}
            </AppText>
          </View>
          <View style={styles.titles}>
            <AppText variant="subtitle" numberOfLines={2}>
              {event.title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatEventTime(event)}
            </AppText>
            {Boolean(event.place) && (
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {event.place}
              </AppText>
            )}
          </View>
        </View>
        <Attendance event={event} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  heading: {flexDirection: 'row', gap: spacing.md},
  date: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  titles: {flex: 1, justifyContent: 'center'},
});
