import { SUMMARY_PAGE_SIZE, useSummaries } from '../../core/records/useSummaries';

/** Like `useSummaries`, but after the first page it loads all the rest unless `isSufficient(summaries)`. */
export function useAttemptSummaries(isSufficient) {
  const { summaries } = useSummaries('attempts');
  const needsAll = summaries.length > 0 && !isSufficient(summaries);
  return useSummaries('attempts', needsAll ? Infinity : SUMMARY_PAGE_SIZE);
}
