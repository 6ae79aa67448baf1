import { uploadProblems } from '@arengo/contract/core';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { Refusal } from '../refusal';

// Above a 108-megapixel phone camera, and far below what would exhaust memory.
const MOST_PIXELS = 120_000_000;
// A progressive picture can't be scaled as it is read, and is unpacked whole.
const MOST_PROGRESSIVE_PIXELS = 25_000_000;
const LONGEST_SIDE = 30_000;
const SHOWN_SIDE = 1600;

// Each picture is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

function refuseAsDamaged(): never {
  throw new Refusal(uploadProblems.picture_damaged);
}

/** Reads only the header, so an absurd picture is refused before it is unpacked. */
export async function checkPicture(file: string): Promise<void> {
  const { width, height, isProgressive } = await sharp(file, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuseAsDamaged);
  const mostPixels = isProgressive ? MOST_PROGRESSIVE_PIXELS : MOST_PIXELS;
  if (width * height > mostPixels || Math.max(width, height) > LONGEST_SIDE)
    throw new Refusal(uploadProblems.picture_too_large);
}

/** Rewrites the file as an upright JPEG fit for a phone, with no location or other metadata. Gives its size. */
export async function scaleDownPicture(file: string): Promise<number> {
  const scaled = await sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(SHOWN_SIDE, SHOWN_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseAsDamaged);
  await writeFile(file, scaled);
  return scaled.length;
}

/** Its width over its height, by which a screen keeps its place before it loads. */
export async function pictureRatio(file: string): Promise<number> {
  const { width, height } = await sharp(file).metadata();
  return width / height;
}
