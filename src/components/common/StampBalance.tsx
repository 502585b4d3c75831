import {formatQuantity} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';

/** Spreads the stamps evenly over as few rows as keep them legible. */
function getGridLayout(stampCount: number) {
  const maxColumnCount = stampCount <= 15 ? 5 : 8;
  const rowCount = Math.ceil(stampCount / maxColumnCount);
  const columnCount = Math.ceil(stampCount / rowCount);
  return {columnCount, stampSize: Math.min(50, Math.floor(216 / columnCount))};
}

interface StampBalanceProps {
  /** Can reach `stampsForGift` or more after the owner lowers that setting. */
  balance: number;
  stampsForGift: number;
}

export function StampBalance({balance, stampsForGift}: StampBalanceProps) {
  const {columnCount, stampSize} = getGridLayout(stampsForGift);
  const remainingCount = stampsForGift - balance;

  return (
    <>
      <View style={styles.summary}>
        <AppText
          variant="title"
          color="onPrimary">{`${balance} of ${formatQuantity(stampsForGift, 'stamp')}`}</AppText>
        <AppText variant="caption" color="onPrimary">
          {remainingCount > 0
            ? `${remainingCount} to go`
            : 'Gift with the next stamp'}
        </AppText>
      </View>
      <View style={styles.grid}>
        {Array.from({length: stampsForGift}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {width: `${Math.floor(1000 / columnCount) / 10}%`},
            ]}>
            <View
              style={[
                styles.stamp,
                index < balance ? styles.filled : styles.empty,
                {width: stampSize, height: stampSize},
              ]}>
              {index < balance ? (
                <Icon name="check-bold" size={stampSize / 2} color="primary" />
              ) : (
                index === stampsForGift - 1 && (
                  <Icon
                    name="gift-outline"
                    size={stampSize / 2}
                    color="onPrimary"
                  />
                )
              )}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {alignItems: 'center', paddingVertical: spacing.xs + 1},
  stamp: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: {backgroundColor: colors.onPrimary},
  empty: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentSoft,
  },
});
