import type {Brand} from '@stampwell/domain';
import {getUrlPath} from '../paths';

function getMonogram(name: string): string {
  return /[\p{L}\p{N}]/u.exec(name)?.[0] ?? '★';
}

interface BrandMarkProps {
  brand: Pick<Brand, 'name' | 'logoUrl'>;
}

/** The brand's logo, or its monogram, and its name. */
export function BrandMark({brand}: BrandMarkProps) {
  return (
    <div className="brand-mark">
      {brand.logoUrl ? (
        <img className="brand-logo" src={getUrlPath(brand.logoUrl)} alt="" />
      ) : (
        <span className="brand-monogram" aria-hidden="true">
          {getMonogram(brand.name)}
        </span>
      )}
      <bdi className="brand-name">{brand.name}</bdi>
    </div>
  );
}
