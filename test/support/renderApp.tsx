import { render } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { advanceClock, installSystemEventSpies } from '@/test/support/actions/systemEvents';
import { createTestServices } from '@/test/support/createTestServices';

/** Launches the app on existing fakes: after changing one, or to relaunch after `screen.unmount()`. */
export async function launchApp(services) {
  installSystemEventSpies();
  render(<AppRoot services={services} />);
  await advanceClock(0);
}

/** Launches the app on new fakes and returns them. See createTestServices for `options`. */
export async function renderApp(options = {}) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}
