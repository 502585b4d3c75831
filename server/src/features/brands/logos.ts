import {type Brand, Refusal} from '@stampwell/domain';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import {markBrandChanged} from './service';

export const MAX_LOGO_MEGABYTES = 5;
const MAX_LOGO_MEGAPIXELS = 25;
/** The size that Google Wallet asks for, which also covers Apple's. */
const STORED_LOGO_SIZE = 660;
/** SVG is excluded, because a small file can take unbounded time to render. */
export const LOGO_FORMATS = ['png', 'jpeg', 'webp', 'gif'];

function refuseUnreadableLogo(): never {
  throw Refusal.forField(
    'logo',
    'That file is not a picture that we can read. Use a PNG, JPEG, WebP or GIF.',
  );
}

/** Re-encodes an upload as a PNG without metadata, or throws a refusal for the `logo` field. */
export async function encodeLogo(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuseUnreadableLogo();
  // Only the header is decoded here, so the pixel limit below can have its own message.
  const {format, width, height} = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch(refuseUnreadableLogo);
  if (!LOGO_FORMATS.includes(format)) refuseUnreadableLogo();
  if (width * height > MAX_LOGO_MEGAPIXELS * 1_000_000) {
    throw Refusal.forField(
      'logo',
      `The picture is ${width} × ${height} pixels, over the limit of ${MAX_LOGO_MEGAPIXELS} megapixels. Use a smaller copy.`,
    );
  }

  return sharp(upload)
    .autoOrient()
    .resize(STORED_LOGO_SIZE, STORED_LOGO_SIZE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .png({palette: true})
    .toBuffer()
    .catch(refuseUnreadableLogo);
}

/** Stores `png` as the logo, or removes the logo if it is null. */
export async function saveLogo(
  tx: Context,
  brandId: string,
  png: Buffer | null,
): Promise<Brand> {
  await tx.db.query(sql`DELETE FROM brand_logos WHERE brand_id = ${brandId}`);
  if (png) {
    // The brand's version never repeats, so neither does a logo's URL after a removal.
    await tx.db.query(sql`
      INSERT INTO brand_logos (brand_id, version, png)
      SELECT id, version, ${png} FROM brands WHERE id = ${brandId}`);
  }
  return markBrandChanged(tx, brandId);
}
