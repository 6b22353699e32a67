// Real pointer events for a Playwright page. A pointer has press(point), move(point) and release().

export function createMouse({ mouse }) {
  const move = ({ x, y }) => mouse.move(x, y);
  return { move, press: (point) => move(point).then(() => mouse.down()), release: () => mouse.up() };
}

/** Playwright's touchscreen can only tap, so this uses the DevTools protocol, whose touches also scroll. */
export async function createFinger(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (point) => dispatchTouch('touchStart', [point]),
    move: (point) => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function waitForFrames(page, frameCount) {
  for (let index = 0; index < frameCount; index += 1) {
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
}

/** Presses at start, holds for holdFrameCount frames, then accelerates vertically through distanceY in stepCount frames. */
export async function dragPointer(page, pointer, { start, distanceY, holdFrameCount = 1, stepCount = 20 }) {
  await pointer.press(start);
  await waitForFrames(page, holdFrameCount);
  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
    await pointer.move({ x: start.x, y: start.y + distanceY * (stepNumber / stepCount) ** 2 });
    await waitForFrames(page, 1);
  }
  // A finger that rests before it lifts causes no momentum scroll.
  await waitForFrames(page, 12);
  await pointer.release();
}
