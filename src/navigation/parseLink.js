// The query and the fragment are matched only to be discarded: a link carries no text into the app.
const LINK_PATTERN = /^evensay:\/{2,3}([a-z]+)(?:\/([\w-]{1,64}))?\/?(?:[?#]|$)/i;

const TARGETS_BY_PATH = new Map([
  ['analyse', { name: 'Analyse', isTab: true }],
  ['rewrite', { name: 'Rewrite', isTab: true }],
  ['voice', { name: 'Voice' }],
  ['breathing', { name: 'Breathing', paywallReason: 'tools' }],
  ['timed', { name: 'TimedPractice' }],
]);

/** Returns the target of `url` as `{name, params?, isTab?, paywallReason?}`, or null when it has none. */
export function parseLink(url) {
  const match = LINK_PATTERN.exec(url);
  if (!match) return null;
  const path = match[1].toLowerCase();
  const sessionId = match[2];
  if (sessionId) return path === 'review' ? { name: 'RealityReview', params: { sessionId } } : null;
  return TARGETS_BY_PATH.get(path) ?? null;
}
