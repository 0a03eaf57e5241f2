/** All values are coordinates in a square SVG view box of this size. */
export const CAP_VIEW_BOX_SIZE = 100;
export const CAP_CENTER = CAP_VIEW_BOX_SIZE / 2;
export const CAP_RING_RADIUS = 35;
export const CAP_RING_WIDTH = 2.4;

const TOOTH_COUNT = 21;
const TOOTH_ANGLE = (2 * Math.PI) / TOOTH_COUNT;
const TOOTH_TIP_RADIUS = 49.5;
const TOOTH_ROOT_RADIUS = 44;

const BARS = [
  { x: 30, width: 4 },
  { x: 36, width: 2 },
  { x: 40.5, width: 6 },
  { x: 49, width: 2 },
  { x: 53, width: 4 },
  { x: 59.5, width: 2 },
  { x: 64, width: 6 },
];

/** `toothOffset` is the angle from the top, measured in teeth. */
function formatPoint(toothOffset: number, radius: number): string {
  const angle = toothOffset * TOOTH_ANGLE;
  const x = CAP_CENTER + radius * Math.sin(angle);
  const y = CAP_CENTER - radius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildFlankCurve(toothOffset: number, startRadius: number, endRadius: number): string {
  const startControl = formatPoint(toothOffset + 0.16, startRadius);
  const endControl = formatPoint(toothOffset + 0.34, endRadius);
  return `C${startControl} ${endControl} ${formatPoint(toothOffset + 0.5, endRadius)}`;
}

function buildOutlinePath(): string {
  const toothCurves = Array.from(
    { length: TOOTH_COUNT },
    (_, toothIndex) =>
      buildFlankCurve(toothIndex, TOOTH_TIP_RADIUS, TOOTH_ROOT_RADIUS) +
      buildFlankCurve(toothIndex + 0.5, TOOTH_ROOT_RADIUS, TOOTH_TIP_RADIUS),
  );
  return `M${formatPoint(0, TOOTH_TIP_RADIUS)}${toothCurves.join('')}Z`;
}

export const CAP_OUTLINE_PATH = buildOutlinePath();

export const CAP_BARS_PATH = BARS.map(({ x, width }) => `M${x} 36h${width}v28h-${width}Z`).join('');

/** The cap as SVG elements, for drawing outside React Native. */
export function buildCapMarkup(
  capColor: string,
  detailColor: string,
  detailPath = CAP_BARS_PATH,
): string {
  return `
    <path d="${CAP_OUTLINE_PATH}" fill="${capColor}"/>
    <circle cx="${CAP_CENTER}" cy="${CAP_CENTER}" r="${CAP_RING_RADIUS}"
            fill="none" stroke="${detailColor}" stroke-width="${CAP_RING_WIDTH}"/>
    <path d="${detailPath}" fill="${detailColor}"/>`;
}
