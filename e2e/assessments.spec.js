const { answerQuestions, getAnswerPosition, getAnswerRadio, getAreaRow } = require('./support/assessments');
const { test, expect } = require('./support/fixtures');

const AREA = 'thinking_patterns';
const MIDDLE_ANSWERS = Array(20).fill(4);
const VARIED_ANSWERS = Array.from({ length: 20 }, (_, index) => (index % 7) + 1);

async function startTest(app) {
  await app.launch();
  await app.openTab('tests');
  await getAreaRow(app, AREA).click();
}

test('acceptance check 6: a retake has different questions, and history shows both attempts', async ({
  app,
  page,
}) => {
  test.slow();
  await startTest(app);
  const firstQuestions = await answerQuestions(app, MIDDLE_ANSWERS);
  await expect(page.getByRole('group', { name: '50 out of 100', exact: true })).toBeVisible();
  await app.getButton('common.back').click();

  await getAreaRow(app, AREA).click();
  await app.getButton('assessments.takeAgain').click();
  const secondQuestions = await answerQuestions(app, VARIED_ANSWERS);
  expect(new Set([...firstQuestions, ...secondQuestions]).size).toBe(40);

  await app.getButton('common.back').click();
  await app.getButton('assessments.history.title').click();
  await expect(page.getByRole('button', { name: /^Thinking patterns, \d+ out of 100/ })).toHaveCount(2);
});

test('a drag previews each step and answers on release', async ({ app, page }) => {
  await startTest(app);
  const endPosition = await getAnswerPosition(app, 6);
  await page.mouse.move(...(await getAnswerPosition(app, 4)));
  await page.mouse.down();
  await page.mouse.move(...endPosition, { steps: 10 });
  await expect(page.getByText(app.t('assessments.run.answers.6'), { exact: true })).toBeVisible();
  await expect(app.getButton('common.next')).toBeDisabled();

  await page.mouse.up();

  await expect(getAnswerRadio(app, 6)).toBeChecked();
});
