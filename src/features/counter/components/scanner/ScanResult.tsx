import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, type ButtonProps} from '../../../../components/ui/Button';
import {useDoubleTapGuard} from '../../../../hooks/useDoubleTapGuard';
import {radii, spacing} from '../../../../theme';
import {RESULT_TONES, type ResultSummary} from '../../summaries/resultSummary';
import {ResultPanel} from '../ResultPanel';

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
  const isGuarded = useDoubleTapGuard(summary.title);
  const {foreground, emphasis} = RESULT_TONES[summary.tone];
  return (
    <ResultPanel
      summary={summary}
      style={[styles.panel, {paddingBottom: insets.bottom + spacing.xl}]}>
      {children}
      {secondaryAction && (
        <Button
          variant="text"
          labelColor={foreground}
          isGuarded={isGuarded}
          {...secondaryAction}
        />
      )}
      <Button
        variant="inverse"
        labelColor={emphasis}
        isGuarded={isGuarded}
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
