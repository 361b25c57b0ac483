const parseChannels = (hexColor) =>
  [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
const toHexByte = (value) => Math.round(value).toString(16).padStart(2, '0');

/** Returns the opaque result of drawing `#RRGGBB` `foreground` at `opacity` over `background`. */
export function mixColors(foreground, background, opacity) {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map(
    (value, index) => value * opacity + backgroundChannels[index] * (1 - opacity),
  );
  return `#${channels.map(toHexByte).join('')}`;
}

export function withOpacity(hexColor, opacity) {
  return `${hexColor}${toHexByte(opacity * 255)}`;
}
