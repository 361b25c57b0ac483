/** Rebuilds `[{direction, text}]` from OCR results of the form `{width, height, blocks}`. */
export function parseScreenshots(screenshots) {
  return screenshots.flatMap(({ width, blocks }) =>
    blocks.map(({ text, frame }) => {
      if (!frame) return { direction: 'unknown', text };
      const isOutgoing = frame.left + frame.width / 2 > width / 2;
      return { direction: isOutgoing ? 'outgoing' : 'incoming', text: text.replace(/\n/g, ' ') };
    }),
  );
}
