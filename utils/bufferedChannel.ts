type Listener<Event> = (event: Event) => void;

interface BufferedChannel<Event> {
  emitEvent: Listener<Event>;
  /** Returns the unsubscribe function. */
  subscribeListener: (listener: Listener<Event>) => () => void;
}

/** A channel for one listener. Events emitted without a listener are delivered when it subscribes. */
export function createBufferedChannel<Event>(): BufferedChannel<Event> {
  const bufferedEvents: Event[] = [];
  let currentListener: Listener<Event> | null = null;

  return {
    emitEvent(event) {
      if (currentListener) currentListener(event);
      else bufferedEvents.push(event);
    },
    subscribeListener(listener) {
      currentListener = listener;
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return () => {
        currentListener = null;
      };
    },
  };
}
