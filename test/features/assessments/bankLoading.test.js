import { screen } from '@testing-library/react-native';
import { createSampleAttempts } from '../../../dev/samples/attempts';
import { LANGUAGES } from '../../../src/core/i18n/languages';
import { AREA_NAMES } from '../../../src/features/assessments/areas';
import { loadQuestionBank } from '../../../src/locales/loadQuestionBank';
import { pressControl, t } from '../../support/renderApp';
import { openArea, renderTests } from './support';

const BANKS = LANGUAGES.flatMap((language) => AREA_NAMES.map((area) => [language, area]));
const getBankPath = (language, area) => `../../../src/locales/${language}/questionBanks/${area}.json`;
const evaluatedBanks = [];

for (const [language, area] of BANKS) {
  jest.doMock(getBankPath(language, area), () => {
    evaluatedBanks.push(`${language}/${area}`);
    return jest.requireActual(getBankPath(language, area));
  });
}

test('launch, list and history evaluate no bank, and a run evaluates only its own', async () => {
  await renderTests(createSampleAttempts(2));
  await pressControl(t('assessments.history.title'));
  await screen.findByText(t('assessments.history.allAreas'));
  await pressControl(t('common.back'));
  expect(evaluatedBanks).toEqual([]);

  await openArea('reasoning');
  await screen.findByText('1 of 20');
  expect(evaluatedBanks).toEqual(['en/reasoning']);
});

test('every language and area loads its own file', () => {
  for (const [language, area] of BANKS) {
    expect(loadQuestionBank(language, area)).toBe(jest.requireActual(getBankPath(language, area)));
  }
});
