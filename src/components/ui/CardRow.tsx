import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Divider} from './Divider';

interface CardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** A cell of a virtualised list. Consecutive cells look like one card with dividers. */
export function CardRow({index, rowCount, children}: CardRowProps) {
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rowCount - 1 && styles.lastRow,
      ]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, backgroundColor: colors.card},
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
