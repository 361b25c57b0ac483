const THUMB_SIZE = 20;

/** A row's accessible name is its title, a comma and its subtitle. */
const getRow = (app, titleKey) => app.page.getByRole('button', { name: `${app.t(titleKey)},` });

async function openTool(app, kind) {
  await app.openTab('tools');
  await app.page.getByRole('button', { name: app.t(`tools.purposes.${kind}`) }).click();
}

async function rateIntensity(app, value) {
  const slider = app.page.getByRole('slider', { name: app.t('tools.intensity.question') });
  const { width, height } = await slider.boundingBox();
  await slider.click({
    position: { x: THUMB_SIZE / 2 + ((width - THUMB_SIZE) * value) / 100, y: height / 2 },
  });
}

module.exports = { getRow, openTool, rateIntensity };
