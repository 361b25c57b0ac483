import { createPreview } from '../../utilities/text';

export function summarizeRewrite({ score, original, copied }) {
  return { score, copied, preview: createPreview(original) };
}
