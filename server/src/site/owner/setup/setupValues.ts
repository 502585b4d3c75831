import {
  type BrandInput,
  brandInputSchema,
  MAX_REWARDS,
  parseInput,
} from '@stampwell/domain';
import {mapValues, pick, range} from 'es-toolkit';
import {encodeLogo} from '../../../features/brands/logos';
import type {SetupSubmission} from '../../../features/brands/setup';
import type {FormState, FormValues} from '../../forms/formState';
import type {Submission} from '../../forms/handleForm';
import {parseInteger} from '../../forms/parseInteger';

const SCALAR_FIELDS = brandInputSchema.keyof().exclude(['rewards']).options;

interface RewardRow {
  title: string;
  cost: string;
}

/** The name equals the path of the schema's issue, which puts each error beside its field. */
export function getRewardFieldName(
  index: number,
  property: keyof RewardRow,
): string {
  return `rewards.${index}.${property}`;
}

/** The reward rows that are not blank. */
function readRewardRows(values: FormValues): RewardRow[] {
  return range(MAX_REWARDS)
    .map(index => ({
      title: values[getRewardFieldName(index, 'title')] ?? '',
      cost: values[getRewardFieldName(index, 'cost')] ?? '',
    }))
    .filter(({title, cost}) => title.trim() || cost.trim());
}

function toRewardValues(
  rows: {title: string; cost: string | number}[],
): FormValues {
  return Object.fromEntries(
    range(MAX_REWARDS).flatMap(index => [
      [getRewardFieldName(index, 'title'), rows[index]?.title ?? ''],
      [getRewardFieldName(index, 'cost'), String(rows[index]?.cost ?? '')],
    ]),
  );
}

/** The form's values: `posted` over `setup`, because a browser does not post disabled fields. */
function mergeSetupValues(setup: BrandInput, posted?: FormValues): FormValues {
  const values = {
    ...mapValues(pick(setup, SCALAR_FIELDS), value => String(value ?? '')),
    ...toRewardValues(setup.rewards),
    ...posted,
  };
  // Closing the gaps between rows gives each row the index that its errors have.
  return {...values, ...toRewardValues(readRewardRows(values))};
}

/** The form showing `setup`, or the values and errors of a `refused` change to it. */
export function buildSetupForm(
  setup: BrandInput,
  refused?: FormState,
): FormState {
  return {...refused, values: mergeSetupValues(setup, refused?.values)};
}

/** Converts the form's text to the types that `brandInputSchema` validates. */
export function convertSetupValues(
  values: FormValues,
): Record<string, unknown> {
  return {
    ...values,
    rewards: readRewardRows(values).map(({title, cost}) => ({
      title,
      cost: parseInteger(cost),
    })),
    stampsForGift: parseInteger(values.stampsForGift),
    giftLifetimeDays: parseInteger(values.giftLifetimeDays),
    lapsedDays: parseInteger(values.lapsedDays),
    terms: values.terms?.replaceAll('\r\n', '\n'),
  };
}

export async function parseSetupSubmission(
  current: BrandInput,
  {values: posted, file}: Submission,
): Promise<SetupSubmission> {
  const values = mergeSetupValues(current, posted);
  // The other program's fields are hidden, so an error in them could not be seen or corrected.
  const hiddenFields =
    values.programType === 'stamps'
      ? pick(current, ['pointsPerCurrency', 'rewards'])
      : pick(current, ['stampsForGift', 'giftTitle']);
  const input = parseInput(brandInputSchema, {
    ...convertSetupValues(values),
    ...hiddenFields,
  });

  if (file) return {input, logo: await encodeLogo(file.buffer)};
  return {input, logo: values.removeLogo ? null : undefined};
}
