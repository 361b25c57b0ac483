import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { readScreenshots } from '../../../../src/features/analysis/import/readScreenshots';

const IMAGES = [{ uri: 'first' }, { uri: 'second' }];
const createScreenshot = (text) => ({ width: 400, height: 800, blocks: [{ text, lines: [{ text }] }] });

let services;
let controller;
const readImages = (onProgress = () => {}) =>
  readScreenshots(services, IMAGES, { onProgress, signal: controller.signal });

beforeEach(() => {
  services = createFakeServices();
  controller = new AbortController();
});

test('keeps the order in which the images were picked', async () => {
  services.ocr.setNextResult(
    createScreenshot('Where were you last night'),
    createScreenshot('I told you already'),
  );
  const { messages } = await readImages();
  expect(messages.map(({ text }) => text)).toEqual(['Where were you last night', 'I told you already']);
});

test('reports progress for each image', async () => {
  const onProgress = jest.fn();
  await readImages(onProgress);
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

test('an image that cannot be read is counted and does not lose the others', async () => {
  services.ocr.setNextResult(new Error('decoding failed'), createScreenshot('I told you already'));
  expect(await readImages()).toMatchObject({
    imageCount: 1,
    unreadCount: 1,
    messages: [{ text: 'I told you already' }],
  });
});

test('deletes the picker’s copies', async () => {
  await readImages();
  expect(services.imagePicker.deletedImages).toEqual(IMAGES);
});

test('deletes the picker’s copies after a cancellation too', async () => {
  expect(await readImages(() => controller.abort())).toBeNull();
  expect(services.imagePicker.deletedImages).toEqual(IMAGES);
});
