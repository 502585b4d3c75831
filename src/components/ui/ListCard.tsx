import {Children, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Card} from './Card';
import {Divider} from './Divider';

interface ListCardProps {
  children: ReactNode;
}

/** A card of a few rows, with dividers. Long lists use `PagedList`. */
export function ListCard({children}: ListCardProps) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
});
