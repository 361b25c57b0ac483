import { createWorker, OEM, PSM } from 'tesseract.js';
import { normalizeContrast } from './normalizeContrast';

/** Screenshots are scaled to this shorter side, at which chat text has the size that Tesseract reads best. */
const TARGET_SIDE_LENGTH = 1080;
const MIN_LINE_CONFIDENCE = 45;

let workerPromise = null;

async function startWorker() {
  // Without these paths, tesseract.js downloads its files from a CDN.
  const baseUrl = `${window.location.origin}/tesseract`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${baseUrl}/worker.min.js`,
    corePath: `${baseUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: baseUrl,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

async function drawNormalizedImage({ uri, width, height }, scale) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const imageData = context.getImageData(0, 0, canvas.width, canvas.height);
  normalizeContrast(imageData);
  context.putImageData(imageData, 0, 0);
  return canvas;
}

function toFrame({ x0, y0, x1, y1 }, scale) {
  const unscale = (length) => Math.round(length / scale);
  return { left: unscale(x0), top: unscale(y0), width: unscale(x1 - x0), height: unscale(y1 - y0) };
}

/** Tesseract reads a sans-serif capital I as a vertical bar. */
function restoreCapitalI(text) {
  return text.replaceAll('|', 'I');
}

function toTextBlock(paragraph, scale) {
  const lines = paragraph.lines
    .filter(({ confidence, text }) => confidence >= MIN_LINE_CONFIDENCE && /[\p{L}\p{N}]/u.test(text))
    .map(({ text, bbox }) => ({ text: restoreCapitalI(text.trim()), frame: toFrame(bbox, scale) }));
  return { text: lines.map(({ text }) => text).join('\n'), frame: toFrame(paragraph.bbox, scale), lines };
}

/** Recognizes `image` with tesseract.js and returns the result in ML Kit's shape. */
export async function recognizeImage(image) {
  const { width, height } = image;
  const scale = Math.min(3, TARGET_SIDE_LENGTH / Math.min(width, height));
  workerPromise ??= startWorker();
  const [worker, canvas] = await Promise.all([workerPromise, drawNormalizedImage(image, scale)]);
  const { data } = await worker.recognize(canvas, {}, { text: false, blocks: true });
  const blocks = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .map((paragraph) => toTextBlock(paragraph, scale))
    .filter(({ lines }) => lines.length > 0);
  return { width, height, blocks };
}
