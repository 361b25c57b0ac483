import { createCompletedAttempt } from '../../../dev/samples/attempts';
import { TOOL_KINDS } from '../../../src/components/toolKinds';
import { AREA_NAMES } from '../../../src/features/assessments/areas';
import { enterText, openTab, pressControl, renderApp, t } from '../../support/renderApp';
import { advanceClock, installFakeClock, NOW, pressRow, readSessions } from './support/toolActions';

installFakeClock();

const ATTEMPTS = AREA_NAMES.flatMap((area) =>
  [0, 1, 2, 3].map((lowIndex) => createCompletedAttempt(area, (index) => (index === lowIndex ? 1 : 6), NOW)),
);

const SESSION_ACTIONS = {
  breathing: () => advanceClock(76),
  timed: () => advanceClock(300),
  async thought_record() {
    await enterText(t('tools.thoughtRecord.fields.situation'), 'No reply');
    await pressControl(t('common.close'));
    await advanceClock(1);
  },
  async reality_test() {
    await enterText(t('tools.realityTest.belief'), 'Nobody cares');
    await enterText(t('tools.realityTest.prediction'), 'Nobody will call');
    await pressControl(t('common.save'));
  },
  async two_column() {
    const column = t('tools.twoColumn.templates.alternatives.left');
    await enterText(t('tools.twoColumn.column', { column, number: 1 }), 'I ruined it');
    await pressControl(t('tools.finish'));
  },
};

test.each(Object.keys(TOOL_KINDS))('%s opened from a result saves its linkedAttemptId', async (kind) => {
  const attempt = ATTEMPTS.find(({ recommendedToolKinds }) => recommendedToolKinds.includes(kind));
  const { services } = await renderApp({ records: { attempts: [{ ...attempt, id: 'attempt1' }] } });
  await openTab('tests');
  await pressRow(`^${t(`assessments.areas.${attempt.area}`)}`);
  await pressRow(`^${t(`tools.kinds.${kind}`)}`);
  await pressControl(t('tools.start'));
  await SESSION_ACTIONS[kind]();
  expect(readSessions(services)).toMatchObject([{ kind, linkedAttemptId: 'attempt1' }]);
});
