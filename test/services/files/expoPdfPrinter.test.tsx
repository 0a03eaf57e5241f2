import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoPdfPrinter } from '@/services/files/expoPdfPrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const HTML = '<html><head></head><body>Report</body></html>';

async function getPrintOptions(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  await expoPdfPrinter.printToFile(HTML);
  return printToFileAsync.mock.lastCall[0];
}

test.each(['ios', 'android'])('prints on A4 on %s', async (platformName) => {
  expect(await getPrintOptions(platformName)).toMatchObject({ width: 595, height: 842 });
});

test('sets margins only through the option on iOS', async () => {
  expect(await getPrintOptions('ios')).toMatchObject({
    html: HTML,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('sets margins through CSS on Android', async () => {
  const { html } = await getPrintOptions('android');

  expect(html).toContain('<head><style>@page { margin: 36pt; }</style></head>');
});

test('ignores the system font scale on Android', async () => {
  expect(await getPrintOptions('android')).toMatchObject({ textZoom: 100 });
});

test('returns the URI of the printed file', async () => {
  expect(await expoPdfPrinter.printToFile(HTML)).toBe('file:///cache/Print/1.pdf');
});
