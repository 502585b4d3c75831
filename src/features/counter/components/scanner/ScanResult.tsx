import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, type ButtonProps} from '../../../../components/ui/Button';
import {radii, spacing, tones} from '../../../../theme';
import {ResultPanel, type ResultSummary} from '../ResultPanel';

interface ScanResultProps {
  summary: ResultSummary;
  mainAction: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Shown above the buttons. */
  children?: ReactNode;
}

/** A `ResultPanel` that sits at the bottom of a scanner. */
export function ScanResult({
  summary,
  mainAction,
  secondaryAction,
  children,
}: ScanResultProps) {
  const insets = useSafeAreaInsets();
  return (
    <ResultPanel
      summary={summary}
      style={[styles.panel, {paddingBottom: insets.bottom + spacing.xl}]}>
      {children}
      {secondaryAction && (
        <Button variant="text" labelColor="onPrimary" {...secondaryAction} />
      )}
      <Button
        variant="inverse"
        labelColor={tones[summary.tone].color}
        {...mainAction}
      />
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
