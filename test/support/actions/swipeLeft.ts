import { startDrag } from '@/test/support/actions/startDrag';
import { advanceClock } from '@/test/support/actions/systemEvents';

const SPRING_DURATION_MS = 100;

/** `distance` is in dp. */
export async function swipeLeft(element, distance = 200) {
  startDrag(element, -distance).releaseTouch();
  await advanceClock(SPRING_DURATION_MS);
}
