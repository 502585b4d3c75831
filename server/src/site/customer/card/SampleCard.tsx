import type {ComponentProps} from 'react';
import {
  describeBalance,
  describeProgress,
} from '../../../features/cards/cardDescription';
import {CardFace} from './CardFace';

/** No issued number starts with 0, so scanning a sample opens nobody's card. */
const SAMPLE_CARD_NUMBER = '0123456789';
const SAMPLE_PROGRESS = 0.65;
const SAMPLE_GOAL_POINTS = 100;

interface SampleCardProps {
  brand: ComponentProps<typeof CardFace>['card']['brand'];
}

export function SampleCard({brand}: SampleCardProps) {
  const goal =
    brand.programType === 'stamps'
      ? brand.stampsForGift
      : (brand.rewards[0]?.cost ?? SAMPLE_GOAL_POINTS);
  const balance = Math.floor(goal * SAMPLE_PROGRESS);
  return (
    <CardFace
      card={{
        brand,
        number: SAMPLE_CARD_NUMBER,
        holderName: 'Alex Example',
        balance,
        gifts: [],
        balanceText: describeBalance(brand, balance),
        progressText: describeProgress(brand, balance),
      }}
    />
  );
}
