import {mdiGiftOutline} from '@mdi/js';
import {type Brand, findNextReward, formatQuantity} from '@stampwell/domain';
import type {
  ActiveCard,
  Program,
} from '../../../features/cards/cardDescription';
import {BrandMark} from '../../components/BrandMark';
import {Icon} from '../../components/Icon';
import {PassCode} from '../../components/PassCode';
import {StampGrid} from '../../components/StampGrid';

interface CardFaceProps {
  card: Pick<
    ActiveCard,
    | 'number'
    | 'holderName'
    | 'balance'
    | 'balanceText'
    | 'progressText'
    | 'gifts'
  > & {brand: Program & Pick<Brand, 'name' | 'logoUrl'>};
}

export function CardFace({card}: CardFaceProps) {
  const {brand, balance} = card;
  const nextReward = findNextReward(brand.rewards, balance);
  return (
    <section className="pass" id="card-face" data-refresh>
      <BrandMark brand={brand} />
      <div>
        <p className="pass-holder">
          <bdi>{card.holderName}</bdi>
        </p>
        <p className="pass-headline">{card.balanceText}</p>
      </div>
      {brand.programType === 'stamps' ? (
        <StampGrid stampCount={balance} stampsForGift={brand.stampsForGift} />
      ) : (
        nextReward && (
          <progress
            value={balance}
            max={nextReward.cost}
            aria-label="Progress to the next reward"
          />
        )
      )}
      {card.progressText && <p>{card.progressText}</p>}
      {card.gifts.length > 0 && (
        <p className="pass-gifts">
          <Icon path={mdiGiftOutline} />
          {formatQuantity(card.gifts.length, 'gift')} ready
        </p>
      )}
      <PassCode code={card.number} label={`QR code of card ${card.number}`} />
    </section>
  );
}
