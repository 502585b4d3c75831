import sharp from 'sharp';

/** A sharp pipeline for a picture of one color. Chain a format and `.toBuffer()`. */
export function createImage(width, height) {
  return sharp({create: {width, height, channels: 3, background: '#F5B324'}});
}
