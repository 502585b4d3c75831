import {
  type CounterCustomer,
  formatQuantity,
  type PostingResult,
  type Reward,
} from '@stampwell/domain';
import {useAction} from '../../../../hooks/useAction';
import {useApi} from '../../../../store/context';
import {HoldToRedeem} from './HoldToRedeem';

interface RewardRedeemerProps {
  reward: Reward;
  customer: CounterCustomer;
  onResult(result: PostingResult): void;
}

export function RewardRedeemer({
  reward,
  customer,
  onResult,
}: RewardRedeemerProps) {
  const redeemReward = useAction(useApi().counter.redeemReward, {
    onSaved: onResult,
  });
  const input = {params: {id: reward.id}, body: {customerId: customer.id}};
  return (
    <HoldToRedeem
      title={reward.title}
      detail={`Costs ${formatQuantity(reward.cost, 'point')}`}
      action={redeemReward}
      onRedeem={() =>
        redeemReward.run(input, `${reward.title} for ${customer.name}`)
      }
    />
  );
}
