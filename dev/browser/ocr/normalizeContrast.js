const NOISE_THRESHOLD = 14;
const CONTRAST_GAIN = 2;
const FILL_TOLERANCE = 6;
const EDGE_WIDTH = 3;

function toLuminance({ data, width, height }) {
  const luminance = new Uint8Array(width * height);
  for (let index = 0; index < luminance.length; index += 1) {
    luminance[index] = (77 * data[index * 4] + 150 * data[index * 4 + 1] + 29 * data[index * 4 + 2]) >> 8;
  }
  return luminance;
}

/** A sliding-histogram median filter (Huang's algorithm). It removes text and keeps bubble edges. */
function applyMedianFilter(luminance, width, height, radius) {
  const medians = new Uint8Array(luminance.length);
  const histogram = new Int32Array(256);

  for (let y = 0; y < height; y += 1) {
    const top = Math.max(0, y - radius);
    const bottom = Math.min(height - 1, y + radius);
    let pixelCount = 0;
    let belowMedianCount = 0;
    let median = 0;
    const updateColumn = (x, delta) => {
      if (x < 0 || x >= width) return;
      for (let row = top; row <= bottom; row += 2) {
        const value = luminance[row * width + x];
        histogram[value] += delta;
        pixelCount += delta;
        if (value < median) belowMedianCount += delta;
      }
    };

    histogram.fill(0);
    for (let x = 0; x < radius; x += 1) updateColumn(x, 1);
    for (let x = 0; x < width; x += 1) {
      updateColumn(x + radius, 1);
      updateColumn(x - radius - 1, -1);
      while (belowMedianCount * 2 > pixelCount) belowMedianCount -= histogram[--median];
      while ((belowMedianCount + histogram[median]) * 2 < pixelCount) belowMedianCount += histogram[median++];
      medians[y * width + x] = median;
    }
  }
  return medians;
}

/** The median rounds off bubble corners. A flood fill from the background pixels restores them. */
function restoreCorners(background, luminance, width) {
  const isBackground = (index, value) => Math.abs(luminance[index] - value) <= FILL_TOLERANCE;
  const stack = [];
  const fillPixel = (index, value) => {
    if (!isBackground(index, value) || isBackground(index, background[index])) return;
    background[index] = value;
    stack.push(index);
  };

  for (let seedIndex = 0; seedIndex < luminance.length; seedIndex += 1) {
    if (isBackground(seedIndex, background[seedIndex])) stack.push(seedIndex);
    while (stack.length > 0) {
      const index = stack.pop();
      fillPixel(index - 1, background[index]);
      fillPixel(index + 1, background[index]);
      fillPixel(index - width, background[index]);
      fillPixel(index + width, background[index]);
    }
  }
}

/** Uses the range of the nearby backgrounds, so that a bubble's antialiased edge has distance 0. */
function getBackgroundDistance(value, background, index, width) {
  const center = background[index];
  const left = background[index - EDGE_WIDTH] ?? center;
  const right = background[index + EDGE_WIDTH] ?? center;
  const above = background[index - EDGE_WIDTH * width] ?? center;
  const below = background[index + EDGE_WIDTH * width] ?? center;
  const minimum = Math.min(center, left, right, above, below);
  const maximum = Math.max(center, left, right, above, below);
  return Math.max(0, minimum - value, value - maximum);
}

/**
 * Rewrites `imageData` as dark text on white. Tesseract applies one threshold to a whole image and
 * loses light text on coloured bubbles, so each pixel becomes its distance from the local background.
 */
export function normalizeContrast(imageData) {
  const { data, width, height } = imageData;
  const luminance = toLuminance(imageData);
  const background = applyMedianFilter(luminance, width, height, Math.round(Math.min(width, height) / 45));
  restoreCorners(background, luminance, width);

  for (let index = 0; index < luminance.length; index += 1) {
    const distance = getBackgroundDistance(luminance[index], background, index, width);
    const value = 255 - Math.max(0, distance - NOISE_THRESHOLD) * CONTRAST_GAIN;
    data[index * 4] = value;
    data[index * 4 + 1] = value;
    data[index * 4 + 2] = value;
    data[index * 4 + 3] = 255;
  }
}
