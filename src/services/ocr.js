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
function areFramesInImageSpace(blocks) {
  const lines = blocks.flatMap((block) => block.lines);
  return lines.filter(isRotated).length <= lines.length / 2;
}

async function recognizeText(image) {
  // The picker reports no size for a file that it cannot decode. On iOS, the library would pass
  // a nil image to ML Kit, which raises a native exception.
  if (!(image.width > 0 && image.height > 0)) {
    throw new Error(`The image is not decodable: width is ${image.width} and height is ${image.height}.`);
  }
  const blocks = await recognizeBlocks(image.uri);
  const keepsFrames = areFramesInImageSpace(blocks);
  const toElement = ({ text, frame }) => (keepsFrames && frame ? { text, frame } : { text });
  return {
    width: image.width,
    height: image.height,
    blocks: blocks.map((block) => ({ ...toElement(block), lines: block.lines.map(toElement) })),
  };
}

export const ocr = { recognizeText };
