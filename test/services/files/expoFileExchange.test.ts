import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createExpoFileExchange } from '@/services/files/expoFileExchange';
import { directoryUris, File, textsByUri } from '@/test/fakes/fakeExpoFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JSON_OPTIONS = { fileName: 'backup.json', mimeType: 'application/json' };
const PDF_OPTIONS = { fileName: 'report.pdf', mimeType: 'application/pdf' };
const PRINTED_URI = 'file:///cache/Print/5d1c.pdf';
const PICKED_URI = 'file:///cache/DocumentPicker/9a2f.bin';

let fileExchange;
let receivedFiles;

beforeEach(() => {
  jest.restoreAllMocks();
  textsByUri.clear();
  directoryUris.clear();
  receivedFiles = [];
  shareAsync.mockReset().mockImplementation(async (uri, { mimeType }) => {
    receivedFiles.push({ fileName: uri.split('/').pop(), mimeType, text: textsByUri.get(uri) });
  });
  fileExchange = createExpoFileExchange();
});

function sharePrintedFile(text) {
  textsByUri.set(PRINTED_URI, text);
  return fileExchange.shareFile(PRINTED_URI, PDF_OPTIONS);
}

/** The asset has no `size`, as from some Android document providers. */
function mockPickedFile(text) {
  textsByUri.set(PICKED_URI, text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, name: 'backup.bin', mimeType: 'application/octet-stream' }],
  });
}

describe('sharing', () => {
  test('writes the text to a named file before the share sheet opens', async () => {
    await fileExchange.shareTextFile('{}', JSON_OPTIONS);

    expect(receivedFiles).toEqual([{ ...JSON_OPTIONS, text: '{}' }]);
  });

  test('waits for the move of a temporary file before the share sheet opens', async () => {
    await sharePrintedFile('%PDF');

    expect(receivedFiles).toEqual([{ ...PDF_OPTIONS, text: '%PDF' }]);
  });

  test('overwrites an earlier file of the same name', async () => {
    await sharePrintedFile('first');
    await sharePrintedFile('second');

    expect(receivedFiles.map((file) => file.text)).toEqual(['first', 'second']);
  });

  test('opens one share sheet for two concurrent calls', async () => {
    await Promise.all([
      fileExchange.shareTextFile('{}', JSON_OPTIONS),
      fileExchange.shareTextFile('{}', JSON_OPTIONS),
    ]);

    expect(receivedFiles).toHaveLength(1);
  });

  test('shares again after a failure', async () => {
    shareAsync.mockRejectedValueOnce(new Error('ERR_SHARING_FAILED'));
    await expect(sharePrintedFile('first')).rejects.toThrow('ERR_SHARING_FAILED');

    await sharePrintedFile('second');

    expect(receivedFiles).toHaveLength(1);
  });

  test('keeps the file for the receiving app after the share sheet closes', async () => {
    await fileExchange.shareTextFile('{}', JSON_OPTIONS);

    expect([...textsByUri.values()]).toEqual(['{}']);
  });
});

describe('deleteSharedFiles', () => {
  test('deletes the shared files and no other cached file', async () => {
    textsByUri.set('file:///cache/poland.pmtiles', 'tiles');
    await fileExchange.shareTextFile('{}', JSON_OPTIONS);
    await sharePrintedFile('%PDF');

    await fileExchange.deleteSharedFiles();

    expect([...textsByUri.keys()]).toEqual(['file:///cache/poland.pmtiles']);
  });

  test.each([
    ['report', 'file:///cache/Print'],
    ['import', 'file:///cache/DocumentPicker'],
  ])('deletes the file of an interrupted %s', async (_description, directoryUri) => {
    directoryUris.add(directoryUri);
    textsByUri.set(`${directoryUri}/5d1c`, 'coupons');

    await fileExchange.deleteSharedFiles();

    expect(textsByUri.size).toBe(0);
  });

  test('resolves when nothing was ever shared', async () => {
    await expect(fileExchange.deleteSharedFiles()).resolves.toBeUndefined();
  });
});

describe('pickTextFile', () => {
  test('requests a cached copy of a file of any type', async () => {
    mockPickedFile('{}');

    await fileExchange.pickTextFile(100);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('returns the text of a file of exactly maxByteCount bytes', async () => {
    mockPickedFile('{}');

    expect(await fileExchange.pickTextFile(2)).toEqual({ status: 'picked', text: '{}' });
  });

  test('does not read a larger file', async () => {
    mockPickedFile('{ }');
    const readText = jest.spyOn(File.prototype, 'text');

    expect(await fileExchange.pickTextFile(2)).toEqual({ status: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileExchange.pickTextFile(100)).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['a file that it read', 100],
    ['an oversized file', 1],
  ])('deletes the cached copy of %s', async (_description, maxByteCount) => {
    mockPickedFile('{}');

    await fileExchange.pickTextFile(maxByteCount);

    expect(textsByUri.has(PICKED_URI)).toBe(false);
  });

  test('deletes the cached copy when the read fails', async () => {
    mockPickedFile('{}');
    jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Unknown text encoding'));

    await expect(fileExchange.pickTextFile(100)).rejects.toThrow('Unknown text encoding');

    expect(textsByUri.has(PICKED_URI)).toBe(false);
  });
});
