import { nanoid } from 'nanoid';

import { BrowserDateTimeDialog } from '@/dev/browser/BrowserDateTimeDialog';
import { browserFileExchange } from '@/dev/browser/browserFileExchange';
import { BrowserMapView } from '@/dev/browser/BrowserMapView';
import { browserOperatingSystem } from '@/dev/browser/browserOperatingSystem';
import { browserPdfPrinter } from '@/dev/browser/browserPdfPrinter';
import { browserViewCapturer } from '@/dev/browser/browserViewCapturer';
import { emulatePhone } from '@/dev/browser/emulatePhone';
import { createDevStorage } from '@/dev/createDevStorage';
import { createFakeHardware } from '@/dev/fakes/fakeHardware';
import { getScenario } from '@/dev/scenarios';
import type { Services } from '@/types/services/services';

export async function createBrowserServices(): Promise<Services> {
  emulatePhone();

  const scenarioName = new URLSearchParams(window.location.search).get('scenario') ?? undefined;
  const services: Services = {
    ...createFakeHardware(getScenario(scenarioName)),
    createId: nanoid,
    DateTimeDialog: BrowserDateTimeDialog,
    fileExchange: browserFileExchange,
    MachineMapView: BrowserMapView,
    operatingSystem: browserOperatingSystem,
    pdfPrinter: browserPdfPrinter,
    storage: await createDevStorage(scenarioName),
    viewCapturer: browserViewCapturer,
  };

  // Lets Playwright and the browser console inspect and change the fakes.
  Object.assign(window, { kapselServices: services });
  return services;
}
