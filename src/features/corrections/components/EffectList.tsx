import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Icon} from '../../../components/ui/Icon';
import {spacing} from '../../../theme';

interface EffectListProps {
  kept: string[];
  lost: string[];
}

/** What a correction that cannot be undone keeps, and what it loses. */
export function EffectList({kept, lost}: EffectListProps) {
  const effects = [
    {title: 'Kept', lines: kept, icon: 'check-circle', color: 'success'},
    {
      title: 'Lost for good',
      lines: lost,
      icon: 'close-circle',
      color: 'danger',
    },
  ] as const;

  return (
    <Card style={styles.card}>
      {effects.map(({title, lines, icon, color}) => (
        <View key={title} accessible style={styles.effect}>
          <Icon name={icon} size={22} color={color} />
          <View style={styles.text}>
            <AppText variant="bodyBold" color={color}>
              {title}
            </AppText>
            {lines.map(line => (
              <AppText key={line} variant="caption">
                {line}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  effect: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1, gap: spacing.xs},
});
