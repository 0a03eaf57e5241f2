import sharp from 'sharp';

/** Returns a sharp image of a BarcodeDrawing on white. */
export function rasterizeDrawing({ pixelWidth, pixelHeight, path }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}"><path d="${path}"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' });
}
