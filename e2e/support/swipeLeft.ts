/** Drags `locator` to the left. The caller releases it with `page.mouse.up()`. */
export async function startLeftSwipe(locator, distance) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width - 8, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 8 - distance, y + height / 2, { steps: 8 });
}
