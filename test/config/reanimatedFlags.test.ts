import packageJson from '@/package.json';

// With this flag, Reanimated 4.5.1 drops the values of a finished animation when the app pauses
// right after it. The next render then moves an open sheet back off the screen.
test("disables Reanimated's eviction of settled animations", () => {
  expect(packageJson.reanimated.staticFeatureFlags).toEqual({
    FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS: false,
  });
});
