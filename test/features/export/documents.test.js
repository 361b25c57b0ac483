import { createCompletedAttempt } from '../../../dev/samples/attempts';
import { createSampleReports } from '../../../dev/samples/reports';
import { createSampleSessions } from '../../../dev/samples/sessions';
import { createFormatters } from '../../../src/core/i18n/createFormatters';
import { createI18n } from '../../../src/core/i18n/createI18n';
import { createPeriodDocument } from '../../../src/features/export/documents/createPeriodDocument';
import { createReportDocument } from '../../../src/features/export/documents/createReportDocument';
import { html } from '../../../src/features/export/documents/html';
import { loadQuestionBank } from '../../../src/locales/loadQuestionBank';

const NOW = new Date(2026, 2, 14, 12);
const MARKUP = '<img src="photo.png"> & <script>';
const ESCAPED_MARKUP = '&lt;img src=&quot;photo.png&quot;&gt; &amp; &lt;script&gt;';
const t = createI18n('en').getFixedT('en');
const CONTEXT = { t, formatters: createFormatters('en-GB', t), language: 'en', now: NOW };
const [REPORT] = createSampleReports(1, NOW);
const SESSIONS = createSampleSessions(7, NOW);
const ATTEMPT = createCompletedAttempt('reasoning', () => 7, NOW);

const renderReport = (changes, includesSourceText = true) =>
  createReportDocument({ ...REPORT, ...changes }, { includesSourceText }, CONTEXT).html;
const renderPeriod = (changes, context = CONTEXT) =>
  createPeriodDocument(
    { attempts: [ATTEMPT], sessions: SESSIONS, start: NOW, end: NOW, includesText: true, ...changes },
    context,
  ).html;

describe('html', () => {
  test('escapes values in arrays, and nested templates only once', () => {
    expect(html`${[MARKUP, html`<b>${MARKUP}</b>`]}`.source).toBe(
      `${ESCAPED_MARKUP}<b>${ESCAPED_MARKUP}</b>`,
    );
  });

  test('does not trust a stored object that looks like a template result', () => {
    expect(html`${{ source: MARKUP }}`.source).not.toContain('<');
  });

  test('renders zero, but not false, null or undefined', () => {
    expect(html`${[0, false, null, undefined]}`.source).toBe('0');
  });
});

describe('report document', () => {
  test('escapes the summary, quote, explanation and chat text', () => {
    const quote = { ...REPORT.quotes[0], text: MARKUP, explanation: MARKUP };
    const source = renderReport({ summary: MARKUP, quotes: [quote], sourceText: `Them: ${MARKUP}` });
    expect(source.split(ESCAPED_MARKUP)).toHaveLength(5);
    expect(source).not.toMatch(/<img|<script/);
  });

  test('can omit the chat text and keep the quotes', () => {
    expect(renderReport({}, true)).toContain('dinner with my sister');
    expect(renderReport({}, false)).not.toContain('dinner with my sister');
    expect(renderReport({}, false)).toContain(REPORT.quotes[0].text);
  });

  test('has no quote section without quotes', () => {
    expect(renderReport({ quotes: [] })).not.toContain(t('toxicity.quotesTitle'));
  });

  test('carries the disclaimer and an absolute date', () => {
    expect(renderReport()).toContain(t('toxicity.disclaimer'));
    expect(renderReport()).toContain('14 March 2026, 12:00');
  });

  test('has a file name that reveals nothing', () => {
    expect(createReportDocument(REPORT, {}, CONTEXT).fileName).toBe('Notes 2026-03-14');
  });
});

describe('period document', () => {
  test('escapes the text of sessions', () => {
    const session = { ...SESSIONS[0], payload: { ...SESSIONS[0].payload, thought: MARKUP } };
    expect(renderPeriod({ sessions: [session] })).toContain(ESCAPED_MARKUP);
  });

  test.each(['Maya', 'stop inviting me', 'Jonas', 'ruined the meeting'])(
    'holds "%s" only when written text is included',
    (text) => {
      expect(renderPeriod({ includesText: true })).toContain(text);
      expect(renderPeriod({ includesText: false })).not.toContain(text);
    },
  );

  test('averages only sessions that have both ratings', () => {
    const sessions = SESSIONS.filter(({ kind }) => kind === 'timed');
    expect(renderPeriod({ sessions })).toContain('70 → 40');
  });

  test('carries the disclaimer and says that the tests are not validated', () => {
    expect(renderPeriod()).toContain(t('common.notDiagnosis'));
    expect(renderPeriod()).toContain(t('export.period.testsNote'));
  });

  test('declares the language and takes its readings from that language', () => {
    const source = renderPeriod({}, { ...CONTEXT, language: 'pl' });
    expect(source).toContain('<html lang="pl">');
    expect(source).toContain(loadQuestionBank('pl', 'reasoning').readings.high);
  });

  test('refers to no script or external resource', () => {
    expect(renderPeriod()).not.toMatch(/<script|<link|src=|url\(|@import|https?:/);
  });
});
