import type {Brand} from '@stampwell/domain';
import {LRUCache} from 'lru-cache';
import sharp, {type Sharp} from 'sharp';
import type {Database} from '../db/database';
import {findLogo} from '../features/brands/queries';
import {drawStampIcon} from '../site/assets/stampIcon';
import {hashContent} from './contentHash';
import {drawStripSvg, STRIP_WIDTH} from './stripSvg';

const MAX_CACHE_BYTES = 16 * 1024 * 1024;

/** Changes whenever any of the brand's images does. */
export function getImageVersion({
  cardColor,
  logoUrl,
  stampsForGift,
}: Brand): string {
  return hashContent([cardColor, logoUrl, stampsForGift]);
}

/** Renders and caches a brand's PNG images. None of them shows anything personal. */
export class BrandImages {
  private readonly db: Database;
  private readonly cache = new LRUCache<
    string,
    Buffer,
    () => Sharp | Promise<Sharp>
  >({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: png => png.length,
    ignoreFetchAbort: true,
    // Lossless, because a palette would shift the color that must match the card's.
    fetchMethod: async (_key, _stale, {context: draw}) =>
      (await draw()).png({compressionLevel: 9}).toBuffer(),
  });

  constructor(db: Database) {
    this.db = db;
  }

  /** The logo in its own proportions, within `width` by `height` pixels. */
  renderLogo(brand: Brand, width: number, height: number): Promise<Buffer> {
    return this.renderImage(brand, ['logo', width, height], async () =>
      (await this.loadLogo(brand, height)).resize(width, height, {
        fit: 'inside',
      }),
    );
  }

  /** A square of the card's color, with the logo inside a margin of `padding` pixels. */
  renderIcon(brand: Brand, size: number, padding: number): Promise<Buffer> {
    const background = brand.cardColor;
    const logoSize = size - 2 * padding;
    return this.renderImage(brand, ['icon', size, padding], async () =>
      (await this.loadLogo(brand, logoSize))
        .flatten({background})
        .resize(logoSize, logoSize, {fit: 'contain', background})
        .extend({
          top: padding,
          bottom: padding,
          left: padding,
          right: padding,
          background,
        }),
    );
  }

  /** `height` is in points, each of `scale` pixels. */
  renderStrip(
    brand: Brand,
    stampCount: number,
    height: number,
    scale: number,
  ): Promise<Buffer> {
    return this.renderImage(brand, ['strip', stampCount, height, scale], () =>
      sharp(Buffer.from(drawStripSvg(brand, stampCount, height)))
        .removeAlpha()
        .resize(STRIP_WIDTH * scale),
    );
  }

  private renderImage(
    brand: Brand,
    variant: (string | number)[],
    draw: () => Sharp | Promise<Sharp>,
  ): Promise<Buffer> {
    return this.cache.forceFetch([getImageVersion(brand), ...variant].join(), {
      context: draw,
    });
  }

  /** A brand without a logo gets the Stampwell mark, `fallbackSize` pixels wide. */
  private async loadLogo(brand: Brand, fallbackSize: number): Promise<Sharp> {
    const logo = brand.logoUrl && (await findLogo(this.db, brand.id));
    return sharp(
      logo || Buffer.from(drawStampIcon(brand.cardColor, fallbackSize)),
    );
  }
}
