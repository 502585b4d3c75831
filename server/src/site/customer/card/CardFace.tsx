import {findNextReward} from '@stampwell/domain';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import {BrandMark} from '../../components/BrandMark';
import {PassCode} from '../../components/PassCode';
import {StampGrid} from '../../components/StampGrid';

interface CardFaceProps {
  card: ActiveCard;
}

export function CardFace({card}: CardFaceProps) {
  const {brand, balance} = card;
  const nextReward = findNextReward(brand.rewards, balance);
  return (
    <section className="pass" id="card-face" data-refresh>
      <BrandMark brand={brand} />
      <div>
        <h1 className="pass-holder">
          <bdi>{card.holderName}</bdi>
        </h1>
        <p className="pass-headline">{card.balanceText}</p>
      </div>
      {brand.programType === 'stamps' && (
        <StampGrid stampCount={balance} stampsForGift={brand.stampsForGift} />
      )}
      {nextReward && (
        <progress
          value={balance}
          max={nextReward.cost}
          aria-label="Progress to the next reward"
        />
      )}
      {card.progressText && <p>{card.progressText}</p>}
      <PassCode code={card.number} label={`QR code of card ${card.number}`} />
    </section>
  );
}
