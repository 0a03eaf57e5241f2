import { getCameraFit, getCountryTarget } from '@/domain/map/style/mapCamera';

const CAMERA_TARGET = { center: { lat: 60, lon: 20 }, radiusMeters: 11_119.5 };

test('the bounds enclose the target circle', () => {
  const { bounds } = getCameraFit(CAMERA_TARGET, { top: 0, bottom: 0 });

  expect(bounds).toEqual([19.8, 59.9, 20.2, 60.1].map((degrees) => expect.closeTo(degrees, 6)));
});

test('the padding keeps the target clear of the obscured areas', () => {
  const { padding } = getCameraFit(CAMERA_TARGET, { top: 47, bottom: 400 });

  expect(padding).toEqual({ top: 63, right: 16, bottom: 416, left: 16 });
});

test.each([
  { unobscuredHeight: 400, expectedRadiusMeters: 360_000 },
  { unobscuredHeight: 192, expectedRadiusMeters: 240_000 },
])(
  'the country target for $unobscuredHeight dp has a radius of $expectedRadiusMeters m',
  ({ unobscuredHeight, expectedRadiusMeters }) => {
    expect(getCountryTarget(unobscuredHeight).radiusMeters).toBe(expectedRadiusMeters);
  },
);
