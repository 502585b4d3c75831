import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Icon, type IconName} from '../../../components/ui/Icon';
import {Touchable} from '../../../components/ui/Touchable';
import {spacing} from '../../../theme';

interface CounterTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function CounterTile({icon, label, onPress}: CounterTileProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Icon name={icon} size={44} color="accent" />
        <AppText variant="subtitle" isCentered>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1},
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
});
