import type { Locator } from '@playwright/test';

const FRAME_DURATION_MS = 16;

/** A finger's horizontal path, in CSS pixels from the center of an element. */
interface Stroke {
  from: number;
  to: number;
}

/**
 * Moves one finger per stroke at a constant speed, and returns the function that lifts them. Each
 * event has a timestamp, because Gesture Handler reads a pause of 40 ms as a finger at rest, and
 * a busy machine takes longer than that to send an event.
 */
export async function dragFingers(element: Locator, strokes: Stroke[], frameCount = 10) {
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not visible`);
  const session = await element.page().context().newCDPSession(element.page());
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const startTime = Date.now();

  function sendFrame(type: 'touchStart' | 'touchMove' | 'touchEnd', frameIndex: number) {
    const touchPoints = strokes.map(({ from, to }, id) => ({
      id,
      x: center.x + from + ((to - from) * frameIndex) / frameCount,
      y: center.y,
    }));
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : touchPoints,
      timestamp: (startTime + frameIndex * FRAME_DURATION_MS) / 1000,
    });
  }

  await sendFrame('touchStart', 0);
  for (let frameIndex = 1; frameIndex <= frameCount; frameIndex += 1)
    await sendFrame('touchMove', frameIndex);
  return () => sendFrame('touchEnd', frameCount);
}

/** Like `dragFingers`, but lifts the fingers while they still move. */
export async function swipeFingers(element: Locator, strokes: Stroke[], frameCount?: number) {
  const liftFingers = await dragFingers(element, strokes, frameCount);
  await liftFingers();
}
