import { parseLink } from '../../src/navigation/parseLink';

test.each([
  ['evensay://analyse', 'Analyse'],
  ['evensay://rewrite', 'Rewrite'],
  ['evensay://voice', 'Voice'],
  ['evensay://breathing', 'Breathing'],
  ['evensay://timed', 'TimedPractice'],
  ['evensay:///voice', 'Voice'],
  ['Evensay://Voice/', 'Voice'],
])('%s targets %s', (url, expectedName) => {
  expect(parseLink(url).name).toBe(expectedName);
});

test('a review link carries its session id and no query parameter', () => {
  expect(parseLink('evensay://review/4f1c-a2?sessionId=other&outcome=x#top')).toEqual({
    name: 'RealityReview',
    params: { sessionId: '4f1c-a2' },
  });
});

test.each([
  '',
  'evensay://',
  'evensay://settings',
  'evensay://constructor',
  'evensay://review',
  'evensay://review/one/two',
  'evensay://review/%E0%A4%A',
  `evensay://review/${'a'.repeat(65)}`,
  'evensay://voice/start',
  'evensay://voice2',
  'evensay://expo-development-client/?url=evensay://voice',
  'other://voice',
])('"%s" has no target', (url) => {
  expect(parseLink(url)).toBeNull();
});
