const { createSampleMapRecords } = require('../dev/samples/maps');
const { countReactCommits, installReactCommitCounter } = require('./support/countReactCommits');
const { FamilyPage } = require('./support/FamilyPage');
const { test, expect } = require('./support/fixtures');

async function openSampleMap(app, figureCount) {
  const family = new FamilyPage(app);
  await family.open({ records: { maps: createSampleMapRecords({ figureCount, snapshotCount: 0 }) } });
  return family;
}

async function addFigure(family, { name, generation, isExcluded }) {
  const { app, page } = family;
  await app.getButton('family.figure.add').click();
  await family.getField('family.figure.name').fill(name);
  await family.selectOption(`family.generations.${generation}`);
  if (isExcluded) await page.getByRole('switch', { name: app.t('family.marks.excluded.name') }).click();
  await app.getButton('common.save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function saveReading(family, ratings) {
  await family.app.getButton('family.reading.start').click();
  await family.rateOrders(ratings);
  await family.app.getButton('family.reading.save').click();
  await expect(family.app.getButton('family.reading.save')).toHaveCount(0);
}

const getFigureTop = async (family, name) => Math.round((await family.getFigure(name).boundingBox()).y);

test('acceptance check 9: history shows two snapshots of five figures in three generations', async ({
  app,
  page,
}) => {
  const family = new FamilyPage(app);
  await family.open();
  await app.getButton('family.intro.start').click();
  await addFigure(family, { name: 'Lucía', generation: 1 });
  await addFigure(family, { name: 'Elena', generation: 2 });
  await addFigure(family, { name: 'Pablo', generation: 2, isExcluded: true });
  await addFigure(family, { name: 'Irena', generation: 2 });
  await addFigure(family, { name: 'Rosa', generation: 3 });
  await expect(family.getFigure('Pablo')).toHaveAccessibleName('Pablo, Parents, Excluded');
  await saveReading(family, [2, 3, 1]);

  const rowHeight = (await getFigureTop(family, 'Irena')) - (await getFigureTop(family, 'Rosa'));
  await family.dragFigure('Irena', -40, -rowHeight);
  await expect(family.getFigure('Irena')).toHaveAccessibleName('Irena, Grandparents');
  await saveReading(family, [4, 3, 5]);

  await app.reload();
  await app.openTab('family');
  await app.getButton('family.history.title').click();
  await expect(page.getByRole('button', { name: 'Belonging 2 · Hierarchy 3 · Balance 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Belonging 4 · Hierarchy 3 · Balance 5' })).toBeVisible();
  await app.getButton('family.history.compare').click();
  await expect(page.getByText('Generation: Parents → Grandparents')).toBeVisible();
  expect(app.apiRequests).toEqual([]);
});

test('acceptance check 10: a fifth generation is blocked with a message', async ({ app }) => {
  const family = await openSampleMap(app, 9);
  await app.getButton('family.figure.add').click();
  await app.getButton('family.figure.earlierGeneration').click();
  await expect(app.getText('family.limits.generation')).toBeVisible();
  await family.closeSheet();

  const initialTop = await getFigureTop(family, 'Józef');
  await family.dragFigure('Józef', 0, -100);
  await expect(app.getText('family.limits.generation')).toBeVisible();
  await expect.poll(() => getFigureTop(family, 'Józef')).toBe(initialTop);
});

test('a drag that cannot be saved puts the figure back and says so', async ({ app }) => {
  const family = await openSampleMap(app, 9);
  const initialTop = await getFigureTop(family, 'Elena');
  await app.runInApp(({ storage }) => storage.failWrites(new Error('Storage is full')));
  await family.dragFigure('Elena', 0, -110);
  await expect(app.getText('family.canvas.moveFailed')).toBeVisible();
  await expect.poll(() => getFigureTop(family, 'Elena')).toBe(initialTop);
});

test('with 60 figures, React commits nothing while a figure moves', async ({ app, page }) => {
  await installReactCommitCounter(page);
  const family = await openSampleMap(app, 60);
  const { x, y } = await family.pressFigure('Lucía');
  await page.waitForFunction(() => globalThis.evensayDev.services.haptics.cues.includes('medium'));
  const initialTop = await getFigureTop(family, 'Lucía');

  const moveCommitCount = await countReactCommits(page, async () => {
    await page.mouse.move(x - 30, y - 160, { steps: 40 });
    await expect.poll(() => getFigureTop(family, 'Lucía')).toBeLessThan(initialTop - 150);
  });
  const dropCommitCount = await countReactCommits(page, async () => {
    await page.mouse.up();
    await expect(family.getFigure('Lucía')).not.toHaveAccessibleName(/My generation/);
  });

  expect(moveCommitCount).toBe(0);
  expect(dropCommitCount).toBeGreaterThan(0);
});

test('a swipe pans a crowded map and moves no figure', async ({ app }) => {
  const family = await openSampleMap(app, 60);
  const initialTop = await getFigureTop(family, 'Józef');
  // The paused clock keeps a slow machine from turning the swipe into a long press.
  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 60_000);
  const { x, y } = await family.pressFigure('Elena');
  await app.page.clock.runFor(100);
  await app.page.mouse.move(x, y + 90, { steps: 10 });
  await app.page.mouse.up();
  await app.page.clock.resume();
  await expect.poll(() => getFigureTop(family, 'Józef')).toBeGreaterThan(initialTop + 50);
  await expect(family.getFigure('Elena')).toHaveAccessibleName(/^Elena, Parents/);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('a pinch zooms the map', async ({ app, page }) => {
  const family = await openSampleMap(app, 9);
  const { width: initialWidth } = await family.getFigure('Marek').boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, xs) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ id, x, y: 150 })) });
  await sendTouches('touchStart', [60, 120]);
  for (let distance = 10; distance <= 120; distance += 10)
    await sendTouches('touchMove', [60, 120 + distance]);
  await sendTouches('touchEnd', []);
  await expect(app.getButton('family.canvas.zoomOut')).toBeEnabled();
  expect((await family.getFigure('Marek').boundingBox()).width).toBeGreaterThan(initialWidth * 1.3);
});
