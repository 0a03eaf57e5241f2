import { act } from '@testing-library/react-native';

import { advanceClock } from '@/test/support/systemEvents';

const SPRING_DURATION_MS = 100;

function createTouchEvent(previousPageX, currentPageX, timestamp) {
  const touch = {
    touchActive: true,
    previousPageX,
    currentPageX,
    previousPageY: 0,
    currentPageY: 0,
    currentTimeStamp: timestamp,
  };
  return {
    nativeEvent: {},
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
    },
  };
}

/** Sends a drag of `distance` dp to the nearest PanResponder above `element`. */
export async function swipeLeft(element, distance = 200) {
  let responder = element;
  while (!responder.props.onMoveShouldSetResponder) responder = responder.parent;
  const { onResponderGrant, onResponderMove, onResponderRelease } = responder.props;

  act(() => {
    onResponderGrant(createTouchEvent(distance, distance, 1));
    onResponderMove(createTouchEvent(distance, 0, 200));
    onResponderRelease(createTouchEvent(0, 0, 300));
  });
  await advanceClock(SPRING_DURATION_MS);
}
