const { createSampleMapRecords } = require('../../dev/samples/maps');
const { FamilyPage } = require('../support/FamilyPage');
const { test, expect } = require('../support/fixtures');

async function openSampleMap(app, sampleOptions, launchOptions) {
  const family = new FamilyPage(app);
  await family.open({ records: { maps: createSampleMapRecords(sampleOptions) }, ...launchOptions });
  return family;
}

test('first visit', async ({ app }) => {
  await new FamilyPage(app).open({ isPremium: false });
  await app.capture('family-locked');
  await app.runInApp(({ billing }) => billing.grantSubscription());
  await app.capture('family-first-visit');
  await app.getButton('family.intro.start').click();
  await app.capture('family-new-map');
  await app.getButton('family.history.title').click();
  await app.capture('family-history-empty');
  await app.getButton('common.back').click();
  await app.runInApp(({ billing }) => billing.expire());
  await app.capture('family-lapsed');
});

test('storage failure', async ({ app }) => {
  await app.launch({ records: { maps: createSampleMapRecords() } });
  await app.runInApp(({ storage }) => storage.failReads(new Error('Storage is unreadable')));
  await app.openTab('family');
  await expect(app.getButton('common.retry')).toBeVisible();
  await app.capture('family-load-error');
});

test('map and figures', async ({ app }) => {
  const family = await openSampleMap(app);
  await family.selectOption('family.levels.transgenerational.shortName');
  await app.capture('family-map');
  await family.getFigure('Pablo').click();
  await app.capture('family-figure-edit');
  await app.getButton('family.figure.delete').click();
  await app.capture('family-figure-deleted');
  await app.getButton('common.undo').click();
  await app.getButton('family.figure.add').click();
  await app.getButton('family.figure.earlierGeneration').click();
  await app.getButton('common.save').click();
  await app.capture('family-figure-errors');
  await family.closeSheet();
  await app.getButton('family.canvas.showList').click();
  await app.capture('family-list');
});

test('maps', async ({ app }) => {
  const family = await openSampleMap(app);
  const menuButton = app.getButton('family.maps.open', { title: 'My family' });
  await menuButton.click();
  await app.capture('family-maps');
  await app.getButton('family.maps.rename').click();
  await app.capture('family-maps-rename');
  await family.closeSheet();
  await menuButton.click();
  await app.getButton('family.maps.delete').click();
  await app.capture('family-maps-delete');
  await family.closeSheet();
  await menuButton.click();
  await app.getButton('family.intro.about').click();
  await app.capture('family-guide');
});

test('sixty figures', async ({ app }) => {
  await openSampleMap(app, { figureCount: 60 });
  await app.capture('family-full');
  const zoomOutButton = app.getButton('family.canvas.zoomOut');
  // A tablet already shows the whole map.
  if (await zoomOutButton.isEnabled()) await zoomOutButton.click();
  await app.getButton('family.figure.add').click();
  await app.capture('family-full-limit');
});

test('sixty figures in one generation', async ({ app }) => {
  const maps = createSampleMapRecords({ figureCount: 60, snapshotCount: 0 }).map((record) =>
    record.type === 'figure' ? { ...record, generation: 1, x: 0.5 } : record,
  );
  await new FamilyPage(app).open({ records: { maps } });
  await app.capture('family-one-generation');
});

test('reading', async ({ app }, testInfo) => {
  const family = await openSampleMap(app);
  await app.getButton('family.reading.start').click();
  await app.capture('family-reading');
  await family.rateOrders([4, 2]);
  await app.getButton('family.reading.save').click();
  await app.capture('family-reading-incomplete');
  await family.rateOrders([4, 2, 3]);
  const notesField = family.getField('family.reading.notes');
  await notesField.fill('I organise every birthday, and nobody asks how I am.');
  await app.getButton('family.reflection.request').click();
  await app.getButton('family.reflection.remove').hover();
  await app.capture('family-reflection');

  const slowNotes = `I’d like one quiet Sunday (${testInfo.project.name})`;
  await app.simulateAi('delay', slowNotes, { delayMs: 20_000 });
  await notesField.fill(slowNotes);
  await app.getButton('family.reflection.request').hover();
  await app.capture('family-reflection-outdated');
  await app.getButton('family.reflection.request').click();
  await app.capture('family-reflection-pending');
  await app.getButton('common.cancel').click();
  await app.setOnline(false);
  await app.getButton('family.reflection.request').click();
  await expect(app.getText('ai.errors.offline.title')).toBeVisible();
  await app.capture('family-reflection-offline');
});

test('history', async ({ app, page }) => {
  await openSampleMap(app);
  await app.getButton('family.history.title').click();
  await app.capture('family-history');
  const name = app.t('family.history.ratings', { belonging: 4, hierarchy: 4, balance: 3 });
  await page.getByRole('button', { name }).click();
  await app.capture('family-snapshot');
  await app.getButton('family.canvas.showList').hover();
  await app.capture('family-snapshot-map');
  await app.getButton('common.back').click();
  await app.getButton('family.history.compare').click();
  await page.getByRole('checkbox').nth(0).click();
  await app.capture('family-history-select');
  await page.getByRole('checkbox').nth(3).click();
  await app.getButton('family.history.compare').click();
  await app.capture('family-comparison');
  await page.getByText('Józef').last().hover();
  await app.capture('family-comparison-figures');
});
