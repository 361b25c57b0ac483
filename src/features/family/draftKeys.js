const OWNED_KEY_PATTERN = /^family:([^:]+):/;

export const NEW_MAP_TITLE_DRAFT_KEY = 'family.newMapTitle';

/** Returns the key of a draft that belongs to the map or the figure `recordId`. */
export const getDraftKey = (recordId, name) => `family:${recordId}:${name}`;

export const getReadingDraftKeys = (mapId, level) => ({
  ratings: getDraftKey(mapId, `${level}.ratings`),
  notes: getDraftKey(mapId, `${level}.notes`),
  reflection: getDraftKey(mapId, `${level}.reflection`),
});

/** Returns the keys in `draftsByKey` whose map or figure is not among `summaries`. */
export function listOrphanedDraftKeys(draftsByKey, summaries) {
  return Object.keys(draftsByKey).filter((key) => {
    const recordId = key.match(OWNED_KEY_PATTERN)?.[1];
    return recordId && draftsByKey[key] !== undefined && !summaries.some(({ id }) => id === recordId);
  });
}
