/** Presses the middle of `locator`, moves by `{ x, y }` points and releases. */
export async function dragBy(locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await mouse.up();
}
