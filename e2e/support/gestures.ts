import { expect, type Locator, type Page } from '@playwright/test';

const SWIPE_STEP_COUNT = 10;

/** Drags a finger `distance` points to the right across `target`. The result lifts the finger. */
export async function startSwipe(target: Locator, distance: number): Promise<() => Promise<void>> {
  // Waits until `target` is stationary and uncovered.
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const x = box.x + (box.width - distance) / 2 + (distance * step) / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: box.y + box.height / 2 }],
    });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}

/** Scrolls the list at the center of the screen down by `distance` points. */
async function scrollDown(page: Page, distance: number) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

/** Scrolls down until `target`, which a virtualized list may not have rendered yet, is on screen. */
export async function scrollUntilVisible(target: Locator, stepDistance: number) {
  await expect(async () => {
    await scrollDown(target.page(), stepDistance);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
