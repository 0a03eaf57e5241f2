import sharp from 'sharp';

import { buildCapMarkup, CAP_CENTER, CAP_VIEW_BOX_SIZE } from '@/utils/capGeometry';

const OUTPUT_DIRECTORY = 'assets/images';

interface IconDefinition {
  fileName: string;
  pixelSize: number;
  /** The cap's diameter as a fraction of `pixelSize`. */
  capScale: number;
  capColor: string;
  backgroundColor?: string;
}

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    capScale: 0.76,
    capColor: '#fff',
    backgroundColor: '#000',
  },
  // Android launchers show only the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', pixelSize: 1024, capScale: 0.52, capColor: '#fff' },
  { fileName: 'notification-icon.png', pixelSize: 96, capScale: 0.92, capColor: '#fff' },
  { fileName: 'splash-light.png', pixelSize: 640, capScale: 1, capColor: '#000' },
  { fileName: 'splash-dark.png', pixelSize: 640, capScale: 1, capColor: '#fff' },
];

/** The ring and the bars are transparent, because Android draws some icons from the alpha channel. */
function buildIconSvg({ pixelSize, capScale, capColor }: IconDefinition): string {
  const viewBoxSize = CAP_VIEW_BOX_SIZE / capScale;
  const origin = CAP_CENTER - viewBoxSize / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
         viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
      <mask id="cap">${buildCapMarkup('#fff', '#000')}</mask>
      <rect width="${CAP_VIEW_BOX_SIZE}" height="${CAP_VIEW_BOX_SIZE}" fill="${capColor}" mask="url(#cap)"/>
    </svg>`;
}

async function writeIcon(icon: IconDefinition): Promise<void> {
  await sharp(Buffer.from(buildIconSvg(icon)))
    .flatten(icon.backgroundColor ? { background: icon.backgroundColor } : false)
    .toFile(`${OUTPUT_DIRECTORY}/${icon.fileName}`);
}

void Promise.all(ICONS.map(writeIcon));
