import { loadTestCore } from '../../support/loadTestCore';

test('a draft is written when the app leaves the foreground', async () => {
  const { core, services } = await loadTestCore();
  core.drafts.set('note', 'unfinished');
  services.appState.setState('background');
  const { core: restartedCore } = await loadTestCore({ services });
  expect(restartedCore.drafts.get('note')).toBe('unfinished');
});

test('a removed draft leaves no text in storage', async () => {
  const { core, services } = await loadTestCore();
  core.drafts.set('note', 'unfinished');
  await core.drafts.flush();
  core.drafts.remove('note');
  await core.drafts.flush();
  expect(services.storage.entries.get('drafts')).toBe('{}');
});

test('a failed write is reported', async () => {
  const { core, services } = await loadTestCore();
  const listener = jest.fn();
  core.writeErrors.subscribe(listener);
  services.storage.failWrites(new Error('disk full'));
  core.drafts.set('note', 'unfinished');
  await core.drafts.flush();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a failed write is repeated by the next flush', async () => {
  const { core, services } = await loadTestCore();
  services.storage.failWrites(new Error('disk full'));
  core.drafts.set('note', 'unfinished');
  await core.drafts.flush();
  services.storage.failWrites(null);
  await core.drafts.flush();
  expect(services.storage.entries.get('drafts')).toContain('unfinished');
});
