import { buildTextRows } from '@/domain/capture/textRows';

const UNORDERED_FRAGMENTS = [
  { text: '3.70', x: 500, y: 131 },
  { text: '2.50', x: 500, y: 98 },
  { text: 'SUMA:', x: 60, y: 130 },
  { text: '5x Puszka', x: 80, y: 101 },
  { text: 'Lidl', x: 280, y: 20 },
];

function tiltFragments(degrees) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return UNORDERED_FRAGMENTS.map(({ text, x, y }) => ({
    text,
    center: { x: x * cosine - y * sine, y: x * sine + y * cosine },
    baseline: { x: 100 * cosine, y: 100 * sine },
    height: 24,
  }));
}

test.each([0, 6, -15, 90, 180])('joins columns into rows at a tilt of %d degrees', (degrees) => {
  expect(buildTextRows(tiltFragments(degrees))).toEqual(['Lidl', '5x Puszka 2.50', 'SUMA: 3.70']);
});

test('returns no rows for no fragments', () => {
  expect(buildTextRows([])).toEqual([]);
});
