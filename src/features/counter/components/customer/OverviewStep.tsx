import {type CounterCustomer, formatCode} from '@stampwell/domain';
import {useState} from 'react';
import {BalanceCard} from '../../../../components/common/BalanceCard';
import {Screen} from '../../../../components/common/Screen';
import {ScrollContent} from '../../../../components/common/ScrollContent';
import {StaleBanner} from '../../../../components/common/StaleBanner';
import {BottomSheet} from '../../../../components/ui/BottomSheet';
import {Button} from '../../../../components/ui/Button';
import {Notice} from '../../../../components/ui/Notice';
import {useBrand} from '../../../../store/context';
import type {CounterResult} from '../../summaries/summarizeCounterResult';
import {CardHandoff} from './CardHandoff';
import {GiftRedeemer} from './GiftRedeemer';
import {RewardRedeemer} from './RewardRedeemer';
import {StampControls} from './StampControls';

interface OverviewStepProps {
  customer: CounterCustomer;
  isLegacyCard: boolean;
  onRecordBill(): void;
  onResult(result: CounterResult): void;
  onClose(): void;
}

export function OverviewStep({
  customer,
  isLegacyCard,
  onRecordBill,
  onResult,
  onClose,
}: OverviewStepProps) {
  const hasStamps = useBrand().programType === 'stamps';
  const [isHandoffVisible, setIsHandoffVisible] = useState(false);
  const showHandoff = () => setIsHandoffVisible(true);

  return (
    <Screen
      title={customer.name}
      subtitle={`Card ${formatCode(customer.cardNumber)}`}
      onClose={onClose}
      actions={[
        {
          icon: 'cellphone-arrow-down',
          label: 'Put the card on their phone',
          onPress: showHandoff,
        },
      ]}
      footer={
        <>
          {hasStamps && (
            <StampControls customer={customer} onResult={onResult} />
          )}
          <Button
            label="Record bill"
            icon="receipt-text-outline"
            variant={hasStamps ? 'secondary' : 'primary'}
            onPress={onRecordBill}
          />
        </>
      }>
      <StaleBanner />
      <ScrollContent>
        {isLegacyCard && (
          <Notice
            tone="accent"
            icon="cellphone-arrow-down"
            title="This is their old card"
            message="It still works, and the new one has the same balance.">
            <Button
              label="Give them the new card"
              isCompact
              onPress={showHandoff}
            />
          </Notice>
        )}
        <BalanceCard balance={customer.balance} />
        {customer.gifts.map(gift => (
          <GiftRedeemer
            key={gift.id}
            gift={gift}
            customer={customer}
            onResult={onResult}
          />
        ))}
        {customer.rewards.map(reward => (
          <RewardRedeemer
            key={reward.id}
            reward={reward}
            customer={customer}
            onResult={onResult}
          />
        ))}
      </ScrollContent>
      <BottomSheet
        isVisible={isHandoffVisible}
        title="Put the card on their phone"
        onClose={() => setIsHandoffVisible(false)}>
        <CardHandoff customer={customer} />
      </BottomSheet>
    </Screen>
  );
}
