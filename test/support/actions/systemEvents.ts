import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const appStateListeners = new Set();
const backPressListeners = new Set();

function spyOnListeners(eventSource, listeners) {
  jest.spyOn(eventSource, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function installSystemEventSpies() {
  AppState.currentState = 'active';
  spyOnListeners(AppState, appStateListeners);
  spyOnListeners(BackHandler, backPressListeners);
}

/** Runs due timers and pending promises. */
export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceClock(0);
}

export async function pressAndroidBack() {
  act(() => void [...backPressListeners].reverse().some((listener) => listener()));
  await advanceClock(0);
}
