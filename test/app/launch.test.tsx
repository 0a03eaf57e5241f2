import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { openTab, pressButton } from '@/test/support/actions/userActions';
import { createTestServices } from '@/test/support/createTestServices';
import { createCoupon } from '@/test/support/data/createCoupon';
import { launchApp, renderApp } from '@/test/support/renderApp';

test('hides the splash screen after the state has loaded', async () => {
  const { operatingSystem } = await renderApp();

  expect(operatingSystem.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('keeps the splash screen while the state is loading', async () => {
  const services = await createTestServices();
  services.storage.getAllKeys = () => new Promise(() => undefined);

  await launchApp(services);

  expect(services.operatingSystem.hideSplashScreen).not.toHaveBeenCalled();
});

test('writes nothing at the first launch', async () => {
  const storage = createFakeStorage();

  await launchApp({ ...(await createTestServices()), storage });

  expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
  ['pl', 'Portfel'],
  ['uk', 'Wallet'],
])('titles the Wallet for the system language %s "%s"', async (languageCode, name) => {
  await renderApp({ languageCode });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('returns to the Wallet when the user retries after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createTestServices({ coupons: [createCoupon()] });
  services.DateTimeDialog = () => {
    throw new Error('DateTimeDialog failed to render');
  };
  await launchApp(services);
  await openTab('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Lidl/ })).toBeOnTheScreen();
});
