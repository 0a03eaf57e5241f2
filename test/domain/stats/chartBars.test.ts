import { buildChartBars } from '@/domain/stats/chartBars';

function getBarHeights(amounts) {
  const months = amounts.map((recoveredGrosze) => ({ recoveredGrosze }));
  return buildChartBars(months, 100).map((bar) => bar.height);
}

test('scales bars in proportion to the highest month', () => {
  expect(getBarHeights([500, 2000])).toEqual([25, 100]);
});

test('draws the smallest amount taller than an empty month', () => {
  const [emptyHeight, smallestHeight] = getBarHeights([0, 1, 99_999]);

  expect(smallestHeight).toBeGreaterThan(emptyHeight);
});

test('draws a baseline when every month is empty', () => {
  expect(getBarHeights([0, 0])).toEqual([2, 2]);
});
