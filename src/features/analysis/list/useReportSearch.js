import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../../core/CoreContext';
import { normalizeForSearch } from '../../../core/utilities/text';

const SEARCH_DELAY_MS = 200;
const BATCH_SIZE = 100;

/**
 * Finds the reports whose chat, summary, pattern or band holds every word of `query`, newest first.
 * The index holds no chat text, so reports are read in batches and matches appear as they are found.
 * Returns null for a blank query. `summaries` restarts the search when a report is added or deleted.
 */
export function useReportSearch(query, summaries) {
  const { t } = useTranslation();
  const { records } = useCore();
  // Reports never change, so each one's text is read once.
  const searchTextsRef = useRef(new Map());
  const [result, setResult] = useState({ matches: [], status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const normalizedQuery = normalizeForSearch(query).trim();

  useEffect(() => {
    if (!normalizedQuery) return undefined;
    let isCurrent = true;
    const words = normalizedQuery.split(' ');
    const searchTexts = searchTextsRef.current;

    async function findInBatch(batch) {
      const missingIds = batch.map(({ id }) => id).filter((id) => !searchTexts.has(id));
      for (const { id, sourceText, summary, dominantPattern, band } of await records.getMany(
        'reports',
        missingIds,
      )) {
        const labels = [t(`toxicity.patterns.${dominantPattern}`), t(`toxicity.bands.${band}`)];
        searchTexts.set(id, normalizeForSearch([sourceText, summary, ...labels].join(' ')));
      }
      return batch.filter(({ id }) => words.every((word) => searchTexts.get(id)?.includes(word)));
    }

    async function searchReports() {
      const allSummaries = await records.listSummaries('reports');
      let matches = [];
      for (let offset = 0; offset < allSummaries.length && isCurrent; offset += BATCH_SIZE) {
        const batchMatches = await findInBatch(allSummaries.slice(offset, offset + BATCH_SIZE));
        matches = matches.concat(batchMatches);
        if (isCurrent && batchMatches.length > 0) setResult({ matches, status: 'loading' });
      }
      if (isCurrent) setResult({ matches, status: 'ready' });
    }

    const timer = setTimeout(
      () => searchReports().catch(() => isCurrent && setResult({ matches: [], status: 'error' })),
      SEARCH_DELAY_MS,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [normalizedQuery, summaries, records, t, retryCount]);

  return normalizedQuery ? { ...result, retry: () => setRetryCount((count) => count + 1) } : null;
}
