import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {useScrollProps} from './useScrollProps';

interface ScrollContentProps {
  /** Enables pull-to-refresh. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The padded, scrolling body of a `Screen`. */
export function ScrollContent({onRefresh, children}: ScrollContentProps) {
  const {contentContainerStyle, ...scrollProps} = useScrollProps(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, styles.content]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
