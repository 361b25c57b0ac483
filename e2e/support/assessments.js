const { expect } = require('@playwright/test');

const getAreaRow = (app, area) => app.page.getByRole('button', { name: app.t(`assessments.areas.${area}`) });

const getAnswerRadio = (app, answer) =>
  app.page.getByRole('radio', { name: app.t(`assessments.run.answers.${answer}`), exact: true });

/** Returns the centre of the dot for `answer`, once the screen has stopped moving. */
async function getAnswerPosition(app, answer) {
  await app.page.getByTestId('answer-slider').hover();
  const { x, y, width, height } = await getAnswerRadio(app, answer).boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Clicks by position, so that the slider above the dots takes the click as it takes a finger. */
async function tapAnswer(app, answer) {
  await app.page.mouse.click(...(await getAnswerPosition(app, answer)));
  await expect(getAnswerRadio(app, answer)).toBeChecked();
}

/** Gives `answers` to the remaining questions of the open test, and returns the questions' texts. */
async function answerQuestions(app, answers) {
  const questions = [];
  for (const [index, answer] of answers.entries()) {
    await tapAnswer(app, answer);
    questions.push(await app.page.getByTestId('question').textContent());
    await app.getButton(index === answers.length - 1 ? 'assessments.run.finish' : 'common.next').click();
  }
  await expect(app.getText('assessments.result.toolsTitle')).toBeVisible();
  return questions;
}

module.exports = { answerQuestions, getAnswerPosition, getAnswerRadio, getAreaRow, tapAnswer };
