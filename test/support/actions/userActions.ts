import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from '@/test/support/actions/systemEvents';

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock(0);
}

export function pressButton(name) {
  return pressElement('button', name);
}

export function selectOption(name) {
  return pressElement('radio', name);
}

export function openTab(name) {
  return pressElement('tab', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock(0);
}

/** Confirms `value`, a Date, in the open date or time dialog. */
export async function confirmDateTime(value) {
  fireEvent(screen.getByTestId('date-time-dialog'), 'pickValue', value);
  await advanceClock(0);
}
