import { screen } from '@testing-library/react-native';
import { enterText, t } from '../support/renderApp';
import { renderTextFields } from './renderTextFields';

const getInput = () => screen.getByLabelText('Note');

test('the counter appears near the limit and counts code points', async () => {
  await renderTextFields();
  await enterText('Note', '😀'.repeat(39));
  expect(screen.queryByText(/of 50/)).toBeNull();
  await enterText('Note', '😀'.repeat(40));
  expect(screen.getByText('40 of 50')).toBeOnTheScreen();
});

test('text over the limit is kept and marked', async () => {
  await renderTextFields();
  await enterText('Note', 'a'.repeat(53));
  expect(getInput()).toHaveDisplayValue('a'.repeat(53));
  expect(screen.getByText(t('common.tooLong', { count: 3 }))).toBeOnTheScreen();
});

test('a huge paste is refused and the previous text stays', async () => {
  await renderTextFields([{ initialValue: 'Before' }]);
  await enterText('Note', 'a'.repeat(5000));
  expect(getInput()).toHaveDisplayValue('Before');
  expect(screen.getByText(t('common.pasteRefused'))).toBeOnTheScreen();
});

test('crisis text shows the crisis card', async () => {
  await renderTextFields();
  await enterText('Note', 'I want to kill myself');
  expect(await screen.findByText(t('help.flags.self_harm'))).toBeOnTheScreen();
});
