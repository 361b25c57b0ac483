import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { ANDROID_DELETION_DELAY_MS, pdf } from '../../src/services/pdf';
import { fileUris, resetFiles } from './support/fakeFileSystem';
import { setPlatform } from './support/utilities';

jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Report</p>', fileName: 'Report.pdf' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  resetFiles();
  setPlatform('ios');
  getLocales.mockReturnValue([{ regionCode: 'DE' }]);
  printToFileAsync.mockImplementation(async () => {
    fileUris.add('file:///cache/Print/1.pdf');
    return { uri: 'file:///cache/Print/1.pdf' };
  });
});

test('iOS shares an existing file and deletes it afterwards', async () => {
  shareAsync.mockImplementation(async (uri) => expect([...fileUris]).toEqual([uri]));
  await pdf.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect([...fileUris]).toEqual([]);
});

test('Android keeps the file for the receiving app until the delay has passed', async () => {
  setPlatform('android');
  await pdf.sharePdf(DOCUMENT);
  expect([...fileUris]).toEqual([shareAsync.mock.calls[0][0]]);

  jest.advanceTimersByTime(ANDROID_DELETION_DELAY_MS);
  expect([...fileUris]).toEqual([]);
});

test.each(['ios', 'android'])('%s deletes the file immediately when sharing fails', async (os) => {
  setPlatform(os);
  shareAsync.mockRejectedValue(new Error('No activity.'));

  await expect(pdf.sharePdf(DOCUMENT)).rejects.toThrow('No activity.');
  expect([...fileUris]).toEqual([]);
});

test.each([
  ['Report.pdf', 'Report.pdf'],
  ['Report 1/3/2027', 'Report 1-3-2027.pdf'],
])('shares %s as %s', async (fileName, expectedName) => {
  await pdf.sharePdf({ ...DOCUMENT, fileName });
  expect(shareAsync.mock.calls[0][0].split('/').pop()).toBe(expectedName);
});

test.each([
  ['DE', 842],
  ['US', 792],
])('a page in %s is %d points high', async (regionCode, height) => {
  getLocales.mockReturnValue([{ regionCode }]);
  await pdf.sharePdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: DOCUMENT.html, height }));
});
