import {
  type CounterCustomer,
  formatDay,
  type Gift,
  type Redemption,
} from '@stampwell/domain';
import {useAction} from '../../../../hooks/useAction';
import {useApi} from '../../../../store/context';
import {HoldToRedeem} from './HoldToRedeem';

interface GiftRedeemerProps {
  gift: Gift;
  customer: CounterCustomer;
  onResult(result: Redemption): void;
}

export function GiftRedeemer({gift, customer, onResult}: GiftRedeemerProps) {
  const redeemGift = useAction(useApi().counter.redeemGift, {
    onSaved: onResult,
  });
  return (
    <HoldToRedeem
      title={gift.title}
      detail={gift.expiresOn && `Until ${formatDay(gift.expiresOn, 'd MMMM')}`}
      action={redeemGift}
      onRedeem={() =>
        redeemGift.run(
          {params: {id: gift.id}},
          `${gift.title} for ${customer.name}`,
        )
      }
    />
  );
}
