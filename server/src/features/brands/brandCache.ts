import type {Brand} from '@stampwell/domain';
import {LRUCache} from 'lru-cache';
import type {Context} from '../../context';
import {getBrand} from './queries';

const MAX_CACHED_BRANDS = 2000;

export type BrandCache = LRUCache<string, Brand>;

export function createBrandCache(): BrandCache {
  return new LRUCache({max: MAX_CACHED_BRANDS});
}

/** Each request reads the current `version` with its session, so an entry is never stale. */
export async function getCachedBrand(
  context: Context,
  brandId: string,
  version: number,
): Promise<Brand> {
  const key = `${brandId}:${version}`;
  let brand = context.brandCache.get(key);
  if (!brand) {
    brand = await getBrand(context, brandId);
    context.brandCache.set(key, brand);
  }
  return brand;
}
