import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/actions/userActions';
import { renderApp } from '@/test/support/renderApp';

test('check 11: the map asks for a connection in airplane mode without a cache', async () => {
  await renderApp({ isOffline: true });

  await openTab('Map');

  expect(screen.getByText('Map needs a connection.')).toBeOnTheScreen();
});

test('check 11: the map also asks for a connection after a city is chosen', async () => {
  await renderApp({ isOffline: true, permissionStatus: 'denied' });
  await openTab('Map');

  await pressButton('Choose a city');
  await pressButton(/^Warszawa/);

  expect(screen.getByText('Map needs a connection.')).toBeOnTheScreen();
});
