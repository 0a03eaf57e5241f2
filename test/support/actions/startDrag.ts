import { act } from '@testing-library/react-native';

/** Every touch starts at the origin. */
function createTouchEvent(currentPageX, currentPageY, timestamp) {
  const touch = {
    touchActive: true,
    previousPageX: 0,
    currentPageX,
    previousPageY: 0,
    currentPageY,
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

/** Moves a touch by `offsetX` and `offsetY` dp on the nearest PanResponder above `element`. */
export function startDrag(element, offsetX, offsetY = 0) {
  let responder = element;
  while (!responder.props.onMoveShouldSetResponder) responder = responder.parent;
  const handlers = responder.props;
  const endEvent = createTouchEvent(offsetX, offsetY, 300);

  act(() => {
    handlers.onResponderGrant(createTouchEvent(0, 0, 1));
    handlers.onResponderMove(createTouchEvent(offsetX, offsetY, 200));
  });
  return {
    releaseTouch: () => act(() => handlers.onResponderRelease(endEvent)),
    cancelTouch: () => act(() => handlers.onResponderTerminate(endEvent)),
  };
}
