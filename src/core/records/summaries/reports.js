export function summarizeReport({ score, band, dominantPattern }) {
  return { score, band, dominantPattern };
}
