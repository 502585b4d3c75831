import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {ActionNotice} from '../../../../components/common/ActionNotice';
import {AppText} from '../../../../components/ui/AppText';
import {Card} from '../../../../components/ui/Card';
import {Dialog} from '../../../../components/ui/Dialog';
import {Icon} from '../../../../components/ui/Icon';
import {Spinner} from '../../../../components/ui/Spinner';
import type {ActionStatus} from '../../../../hooks/useAction';
import {useServices} from '../../../../store/context';
import {spacing} from '../../../../theme';
import {joinDetails} from '../../../../utils/text';
import {useHoldGesture} from '../../hooks/useHoldGesture';
import {ProgressRing} from './ProgressRing';

interface HoldToRedeemProps {
  title: string;
  detail: string | null;
  action: ActionStatus;
  onRedeem(): void;
}

/** A gift or reward that is handed over by holding it. With a screen reader, a dialog confirms instead. */
export function HoldToRedeem({
  title,
  detail,
  action,
  onRedeem,
}: HoldToRedeemProps) {
  const {haptics} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const {gesture, progress, isHolding} = useHoldGesture(
    !action.isPending,
    handleConfirm,
  );

  function handleConfirm() {
    setIsConfirming(false);
    haptics.play('selection');
    onRedeem();
  }

  return (
    <>
      {/* Above the card, because the space below it can be off screen. */}
      <ActionNotice action={action} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={joinDetails(`Hand over ${title}`, detail)}
          aria-busy={action.isPending}
          accessibilityActions={[{name: 'activate'}]}
          onAccessibilityAction={() => setIsConfirming(true)}
          onAccessibilityTap={() => setIsConfirming(true)}>
          <Card style={styles.card}>
            <ProgressRing progress={progress}>
              {action.isPending ? (
                <Spinner color="success" />
              ) : (
                <Icon name="gift" size={28} color="success" />
              )}
            </ProgressRing>
            <View style={styles.text}>
              <AppText variant="subtitle">{title}</AppText>
              {Boolean(detail) && (
                <AppText variant="captionBold" color="success">
                  {detail}
                </AppText>
              )}
              <AppText variant="caption" color="textMuted">
                {isHolding ? 'Keep holding…' : 'Hold to hand it over'}
              </AppText>
            </View>
          </Card>
        </View>
      </GestureDetector>
      <Dialog
        isVisible={isConfirming}
        title={`Hand over ${title}?`}
        message={detail ?? undefined}
        confirmLabel="Hand it over"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
