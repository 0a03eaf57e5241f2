import { readFileSync } from 'node:fs';

import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { getTranslator } from '@/locales/i18n';

const FIXTURE_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const FIXTURE = JSON.parse(FIXTURE_TEXT);

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('imports every value of the version 1 fixture', () => {
  expect(parseBackup(FIXTURE_TEXT).backup).toEqual({
    ...FIXTURE,
    badges: [
      {
        id: 'firstCoupon',
        unlockedAt: '2026-12-31T11:42:07.500Z',
        unlockingCouponId: 'Zp8Yd4Hs1Fg6Ue0Io2Wqb',
      },
    ],
  });
});

test('exports the structure of the version 1 fixture', () => {
  const { backup } = parseBackup(FIXTURE_TEXT);

  const text = serializeBackup(backup, backup.exportedAt, getTranslator('pl'));

  expect(JSON.parse(text)).toEqual({
    ...FIXTURE,
    badges: FIXTURE.badges.map((badge) => ({
      ...badge,
      title: expect.any(String),
      rule: expect.any(String),
    })),
  });
});

test.each([
  ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(FIXTURE, reverseKeys)],
  ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
])('imports the same backup from a file saved with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({ isValid: true, backup: parseBackup(FIXTURE_TEXT).backup });
});
