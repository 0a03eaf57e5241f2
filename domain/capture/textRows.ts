interface Vector {
  x: number;
  y: number;
}

/** A run of recognized text. All values are in image pixels, with y pointing down. */
export interface TextFragment {
  text: string;
  center: Vector;
  /** From the start of the text to its end. */
  baseline: Vector;
  height: number;
}

/** Summing the baselines weights each by its length, so short noise has little effect. */
function getTextAngle(fragments: readonly TextFragment[]): number {
  const totalX = fragments.reduce((sum, { baseline }) => sum + baseline.x, 0);
  const totalY = fragments.reduce((sum, { baseline }) => sum + baseline.y, 0);
  return Math.atan2(totalY, totalX);
}

function rotateVector({ x, y }: Vector, angle: number): Vector {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function isSameRow(upper: TextFragment, lower: TextFragment): boolean {
  return lower.center.y - upper.center.y < Math.min(upper.height, lower.height) / 2;
}

/** Joins unordered `fragments` into the printed rows, top to bottom, at any tilt of the photo. */
export function buildTextRows(fragments: readonly TextFragment[]): string[] {
  const textAngle = getTextAngle(fragments);
  const uprightFragments = fragments
    .map((fragment) => ({ ...fragment, center: rotateVector(fragment.center, -textAngle) }))
    .sort((left, right) => left.center.y - right.center.y);

  const rows: [TextFragment, ...TextFragment[]][] = [];
  for (const fragment of uprightFragments) {
    const lastRow = rows.at(-1);
    if (lastRow && isSameRow(lastRow[0], fragment)) lastRow.push(fragment);
    else rows.push([fragment]);
  }

  return rows.map((row) =>
    row
      .sort((left, right) => left.center.x - right.center.x)
      .map((fragment) => fragment.text)
      .join(' '),
  );
}
