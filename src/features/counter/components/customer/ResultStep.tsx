import {
  formatCode,
  type PostingResult,
  type Reward,
  UNDO_WINDOW_SECONDS,
} from '@stampwell/domain';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BalanceCard} from '../../../../components/common/BalanceCard';
import {Screen} from '../../../../components/common/Screen';
import {ScrollContent} from '../../../../components/common/ScrollContent';
import {Button, type ButtonProps} from '../../../../components/ui/Button';
import {useDoubleTapGuard} from '../../../../hooks/useDoubleTapGuard';
import {useBrand} from '../../../../store/context';
import {spacing} from '../../../../theme';
import {
  type CounterResult,
  summarizeCounterResult,
} from '../../summaries/summarizeCounterResult';
import {ResultPanel} from '../ResultPanel';
import {UndoButton} from '../UndoButton';
import {GiftRedeemer} from './GiftRedeemer';
import {RewardRedeemer} from './RewardRedeemer';

const MIN_LARGE_PANEL_HEIGHT = 800;

/** The rewards that this entry has just made affordable. */
function listUnlockedRewards({transaction, customer}: PostingResult): Reward[] {
  if (transaction.status !== 'posted') return [];
  const previousBalance = customer.balance - transaction.pointsDelta;
  return customer.rewards.filter(({cost}) => cost > previousBalance);
}

export type FinishButton = Pick<ButtonProps, 'label' | 'icon'>;

interface ResultStepProps {
  result: CounterResult;
  /** Epoch milliseconds. */
  receivedAt: number;
  finishButton?: FinishButton;
  onResult(result: CounterResult): void;
  onBack(): void;
  onFinish(): void;
}

export function ResultStep({
  result,
  receivedAt,
  finishButton = {label: 'Next customer', icon: 'qrcode-scan'},
  onResult,
  onBack,
  onFinish,
}: ResultStepProps) {
  const brand = useBrand();
  const {height} = useWindowDimensions();
  const isGuarded = useDoubleTapGuard();
  const {customer} = result;
  const posting = 'transaction' in result ? result : undefined;
  const isUndoable =
    posting &&
    ['bill', 'stamp'].includes(posting.transaction.type) &&
    posting.transaction.status !== 'declined';

  return (
    <Screen
      title={customer.name}
      subtitle={`Card ${formatCode(customer.cardNumber)}`}
      onClose={onFinish}
      footer={
        <>
          <View style={styles.row}>
            {isUndoable && (
              <UndoButton
                transaction={posting.transaction}
                deadline={receivedAt + UNDO_WINDOW_SECONDS * 1000}
                variant="secondary"
                style={styles.button}
                isGuarded={isGuarded}
                onUndone={onResult}
              />
            )}
            <Button
              label="Back to card"
              variant="secondary"
              isCompact
              isGuarded={isGuarded}
              onPress={onBack}
              style={styles.button}
            />
          </View>
          <Button {...finishButton} isGuarded={isGuarded} onPress={onFinish} />
        </>
      }>
      <ScrollContent>
        <ResultPanel
          summary={summarizeCounterResult(result, brand)}
          isLarge={height >= MIN_LARGE_PANEL_HEIGHT}
          style={styles.panel}
        />
        {posting?.earnedGifts.map(gift => (
          <GiftRedeemer
            key={gift.id}
            gift={gift}
            customer={customer}
            onResult={onResult}
          />
        ))}
        {posting &&
          listUnlockedRewards(posting).map(reward => (
            <RewardRedeemer
              key={reward.id}
              reward={reward}
              customer={customer}
              onResult={onResult}
            />
          ))}
        <BalanceCard balance={customer.balance} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, justifyContent: 'center'},
  row: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});
