import {
  type Brand,
  BRAND_CODE_LENGTH,
  type BrandInput,
  formatAmount,
  formatCount,
  parseAmount,
  parseDecimal,
  RATE_DECIMALS,
  Refusal,
} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {publishNotification} from '../../live/liveServer';
import {generateCode} from '../../secrets';
import {enqueuePassRefresh} from '../../wallet/delivery/fanOut';
import type {Actor} from '../auth/actor';
import {invalidateBrandDays} from '../reports/dayTotalsCache';
import {getCurrencyDecimals} from './currencies';
import {insertOwner} from './memberQueries';
import {
  type BrandSetup,
  findBrandByCode,
  getBrand,
  hasLedgerEntries,
  incrementBrandVersion,
  insertBrand,
  replaceRewards,
  saveBrandCode,
  saveBrandSetup,
} from './queries';

const MAX_RATE = 1000;

function parseRate(text: string): string {
  const scaledRate = parseDecimal(text, RATE_DECIMALS, 'pointsPerCurrency');
  if (scaledRate === 0 || scaledRate > MAX_RATE * 10 ** RATE_DECIMALS) {
    throw Refusal.forField(
      'pointsPerCurrency',
      `The rate must be above 0 and at most ${formatCount(MAX_RATE)}.`,
    );
  }
  return formatAmount(scaledRate, RATE_DECIMALS);
}

function parseSetup(input: BrandInput, currencyDecimals: number): BrandSetup {
  return {
    ...input,
    currencyDecimals,
    pointsPerCurrency: parseRate(input.pointsPerCurrency),
    bigBillThreshold: parseAmount(
      input.bigBillThreshold,
      currencyDecimals,
      'bigBillThreshold',
    ),
    rewards: input.programType === 'points' ? input.rewards : [],
  };
}

async function generateUnusedCode(context: Context): Promise<string> {
  const code = generateCode(BRAND_CODE_LENGTH);
  return (await findBrandByCode(context, code))
    ? generateUnusedCode(context)
    : code;
}

/** Call after any change to what `Brand` holds: it invalidates every server's, app's and wallet's copy. */
export async function markBrandChanged(
  tx: Context,
  brandId: string,
): Promise<Brand> {
  await incrementBrandVersion(tx.db, brandId);
  await enqueuePassRefresh(tx, {brandId});
  publishNotification(tx, brandId, 'staff', {type: 'brand_changed'});
  return getBrand(tx, brandId);
}

/** Creates a brand and returns its owner. */
export async function createBrand(
  context: Context,
  ownerEmail: string,
  input: BrandInput,
): Promise<Actor> {
  const setup = parseSetup(input, getCurrencyDecimals(input.currency));
  return runInTransaction(context, async tx => {
    const now = tx.clock.now();
    const brandId = await insertBrand(
      tx.db,
      setup,
      await generateUnusedCode(tx),
      now,
    );
    await replaceRewards(tx.db, brandId, setup.rewards);
    const ownerId = await insertOwner(tx.db, brandId, ownerEmail, now);
    return {
      id: ownerId,
      name: ownerEmail,
      role: 'owner',
      brand: await getBrand(tx, brandId),
    };
  });
}

export function updateBrand(
  context: Context,
  brand: Brand,
  input: BrandInput,
): Promise<Brand> {
  return runInTransaction(context, async tx => {
    const changesCurrency = input.currency !== brand.currency;
    if (await hasLedgerEntries(tx.db, brand.id)) {
      if (changesCurrency) {
        throw Refusal.forField(
          'currency',
          'The currency cannot change, because amounts have been recorded in it.',
        );
      }
      if (input.programType !== brand.programType) {
        throw Refusal.forField(
          'programType',
          `The programme cannot change, because customers have started collecting ${brand.programType}.`,
        );
      }
    }

    const setup = parseSetup(
      input,
      changesCurrency
        ? getCurrencyDecimals(input.currency)
        : brand.currencyDecimals,
    );
    await invalidateBrandDays(tx.db, brand.id, setup);
    await saveBrandSetup(tx.db, brand.id, setup);
    await replaceRewards(tx.db, brand.id, setup.rewards);
    return markBrandChanged(tx, brand.id);
  });
}

export async function replaceBrandCode(
  tx: Context,
  brandId: string,
): Promise<Brand> {
  await saveBrandCode(tx.db, brandId, await generateUnusedCode(tx));
  return markBrandChanged(tx, brandId);
}
