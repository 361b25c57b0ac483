import TextRecognition from '@react-native-ml-kit/text-recognition';

import { ocr } from '../../src/services/ocr';
import { createCodedError } from './support/utilities';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const SIZE = { width: 1170, height: 2532 };
const IMAGE = { uri: 'file:///cache/ImagePicker/1.png', ...SIZE };
const FRAME = { left: 40, top: 300, width: 400, height: 50 };
const BLOCKS_WITHOUT_FRAMES = [{ text: 'Hello', lines: [{ text: 'Hello' }] }];

function mockRecognizedText(geometry) {
  const element = { text: 'Hello', recognizedLanguages: [], ...geometry };
  TextRecognition.recognize.mockResolvedValue({
    blocks: [{ ...element, lines: [{ ...element, elements: [] }] }],
  });
}

function createGeometry(topRight) {
  return { frame: FRAME, cornerPoints: [{ x: 40, y: 300 }, topRight] };
}

test("returns blocks and lines in the image's pixels", async () => {
  mockRecognizedText(createGeometry({ x: 440, y: 302 }));

  expect(await ocr.recognizeText(IMAGE)).toStrictEqual({
    ...SIZE,
    blocks: [{ text: 'Hello', frame: FRAME, lines: [{ text: 'Hello', frame: FRAME }] }],
  });
  expect(TextRecognition.recognize).toHaveBeenCalledWith(IMAGE.uri);
});

test.each([
  ['Android omits them', {}],
  ['the bitmap is rotated by 90°', createGeometry({ x: 41, y: 700 })],
  ['the bitmap is rotated by 180°', createGeometry({ x: 0, y: 300 })],
])('returns text without frames when %s', async (_description, geometry) => {
  mockRecognizedText(geometry);
  expect((await ocr.recognizeText(IMAGE)).blocks).toStrictEqual(BLOCKS_WITHOUT_FRAMES);
});

test('rejects an image without a size before calling ML Kit', async () => {
  TextRecognition.recognize.mockClear();

  await expect(ocr.recognizeText({ ...IMAGE, width: 0, height: 0 })).rejects.toThrow('not decodable');
  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});

test("maps iOS's rejection of an image without text to no blocks", async () => {
  TextRecognition.recognize.mockRejectedValue(createCodedError('Text Recognition', { userInfo: null }));
  expect(await ocr.recognizeText(IMAGE)).toEqual({ ...SIZE, blocks: [] });
});

test.each([
  ['iOS', createCodedError('Text Recognition', { userInfo: { NSLocalizedDescription: 'Invalid image' } })],
  ['Android', createCodedError('Text recognition failed', { userInfo: null })],
])('rejects on an %s failure', async (_platform, error) => {
  TextRecognition.recognize.mockRejectedValue(error);
  await expect(ocr.recognizeText(IMAGE)).rejects.toBe(error);
});
