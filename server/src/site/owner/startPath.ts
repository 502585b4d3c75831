import type {Context} from '../../context';
import {listMemberships} from '../../features/brands/memberQueries';
import {canCreateBrand} from '../../features/brands/signUp';
import {BRANDS_PATH, buildBrandPath, NEW_BRAND_PATH} from '../paths';

/** Where a signed-in address starts: its only brand, the first set-up, or its list of brands. */
export async function getStartPath(
  {db, settings}: Context,
  email: string,
): Promise<string> {
  const [first, second] = await listMemberships(db, email);
  if (first && !second) return buildBrandPath(first.brandId);
  return !first && canCreateBrand(settings, email)
    ? NEW_BRAND_PATH
    : BRANDS_PATH;
}
