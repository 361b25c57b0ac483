import TextRecognition from '@react-native-ml-kit/text-recognition';

// On iOS, an image without text rejects like a failure, but without an NSError's `userInfo`.
function isNoTextError(error) {
  return error.code === 'Text Recognition' && !error.userInfo;
}

async function recognizeBlocks(uri) {
  try {
    return (await TextRecognition.recognize(uri)).blocks;
  } catch (error) {
    if (isNoTextError(error)) return [];
    throw error;
  }
}

function isRotated({ cornerPoints }) {
  if (!cornerPoints) return false;
  const [topLeft, topRight] = cornerPoints;
  return topRight.x - topLeft.x < Math.abs(topRight.y - topLeft.y);
}

// Frames and the picker's size are both in pixels. For a photo with an EXIF rotation, however, the
// size describes the upright image and iOS frames the stored bitmap, in which the lines are rotated.
function areFramesInImageSpace(blocks, { width, height }) {
  const lines = blocks.flatMap((block) => block.lines);
  return width > 0 && height > 0 && lines.filter(isRotated).length <= lines.length / 2;
}

async function recognizeText(image) {
  const blocks = await recognizeBlocks(image.uri);
  const keepsFrames = areFramesInImageSpace(blocks, image);
  const toElement = ({ text, frame }) => (keepsFrames && frame ? { text, frame } : { text });
  return {
    width: image.width,
    height: image.height,
    blocks: blocks.map((block) => ({ ...toElement(block), lines: block.lines.map(toElement) })),
  };
}

export const ocr = { recognizeText };
