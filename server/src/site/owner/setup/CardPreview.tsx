import {brandInputSchema} from '@stampwell/domain';
import * as z from 'zod';
import {getCardTextColor} from '../../../features/cards/cardColors';
import {SampleCard} from '../../customer/card/SampleCard';
import type {FormValues} from '../../forms/formState';
import {DEFAULT_SETUP} from './defaultSetup';
import {convertSetupValues} from './setupValues';

const {shape} = brandInputSchema;

/** A half-typed form still has a preview: each invalid field falls back to its default. */
const previewSchema = z.object({
  name: shape.name.catch(DEFAULT_SETUP.name),
  cardColor: shape.cardColor.catch(DEFAULT_SETUP.cardColor),
  programType: shape.programType.catch(DEFAULT_SETUP.programType),
  stampsForGift: shape.stampsForGift.catch(DEFAULT_SETUP.stampsForGift),
  giftTitle: shape.giftTitle.catch(DEFAULT_SETUP.giftTitle),
  rewards: shape.rewards.catch([]),
});

export function getPreviewColor(values: FormValues): string {
  return previewSchema.shape.cardColor.parse(values.cardColor);
}

interface CardPreviewProps {
  values: FormValues;
  logoUrl: string | null;
}

export function CardPreview({values, logoUrl}: CardPreviewProps) {
  const {cardColor, ...design} = previewSchema.parse(
    convertSetupValues(values),
  );
  const rewards = design.rewards
    .map((reward, index) => ({...reward, id: String(index)}))
    .sort((a, b) => a.cost - b.cost);
  return (
    <div
      id="card-preview"
      data-color={cardColor}
      data-text-color={getCardTextColor(cardColor)}>
      <SampleCard brand={{...design, rewards, logoUrl}} />
    </div>
  );
}
