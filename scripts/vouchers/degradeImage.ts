import sharp from 'sharp';

import type { SeededRandom } from '@/dev/seededRandom';

const PHOTO_SIZE = { width: 1000, height: 1250 };
const MAX_TILT_DEGREES = 4;
const TRANSPARENT = '#00000000';

/** Returns grey noise of `PHOTO_SIZE`, whose spots are `grainSize` pixels wide. */
async function createTexture(
  { drawInteger }: SeededRandom,
  grainSize: number,
  [minLevel, maxLevel]: readonly [number, number],
): Promise<Buffer> {
  const width = Math.ceil(PHOTO_SIZE.width / grainSize);
  const height = Math.ceil(PHOTO_SIZE.height / grainSize);
  const levels = Uint8Array.from({ length: width * height }, () => drawInteger(minLevel, maxLevel));
  return sharp(levels, { raw: { width, height, channels: 1 } })
    .resize(PHOTO_SIZE)
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** Returns a JPEG of `svg` with faded ink, tilt, a textured background, uneven light and blur. */
export async function degradeImage(svg: string, random: SeededRandom): Promise<Buffer> {
  const { drawInteger } = random;
  const inkLevel = drawInteger(20, 130);
  const paperLevel = drawInteger(195, 245);
  const paper = await sharp(Buffer.from(svg))
    .linear((paperLevel - inkLevel) / 255, inkLevel)
    .rotate((drawInteger(-100, 100) / 100) * MAX_TILT_DEGREES, { background: TRANSPARENT })
    .png({ compressionLevel: 0 })
    .toBuffer();

  const background = await createTexture(random, drawInteger(6, 40), [drawInteger(60, 170), 230]);
  const shading = await createTexture(random, 300, [215, 255]);
  const photo = await sharp(background)
    .composite([{ input: paper }, { input: shading, blend: 'multiply' }])
    .png({ compressionLevel: 0 })
    .toBuffer();

  return sharp(photo)
    .blur(drawInteger(5, 22) / 10)
    .jpeg({ quality: drawInteger(35, 80) })
    .toBuffer();
}
