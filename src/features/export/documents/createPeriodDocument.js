import { describeRatings, describeSession, formatDuration } from '../../../components/describeSession';
import { describeSubscales, getScoreLevel } from '../../../core/assessments/results';
import { loadQuestionBank } from '../../../locales/loadQuestionBank';
import { html } from './html';
import { createDocument, formatTimestamp, renderBar, renderSection, renderWrittenText } from './layout';
import { renderOverview } from './renderOverview';

function renderSubscale({ name, score, reading }) {
  return html`<tr>
    <th>
      <div class="row"><span>${name}</span><span>${score}</span></div>
      ${renderBar(score)}
    </th>
    <td class="secondary">${reading}</td>
  </tr>`;
}

function renderAttempt(attempt, { t, formatters, language }) {
  const { area, total, completedAt } = attempt;
  const bank = loadQuestionBank(language, area);
  return html`<div class="card">
    <div class="row">
      <h3>
        ${t(`assessments.areas.${area}`)}
        <span class="secondary">${formatTimestamp(completedAt, formatters)}</span>
      </h3>
      <p>
        <span class="score">${total}</span> <span class="secondary">${t('assessments.result.outOf')}</span>
      </p>
    </div>
    <p>${bank.readings[getScoreLevel(total)]}</p>
    <table>
      ${describeSubscales(attempt, bank).map(renderSubscale)}
    </table>
  </div>`;
}

function renderSession(session, includesText, { t, formatters }) {
  const fields = includesText ? describeSession(session, t, formatters) : describeRatings(session, t);
  const rows = fields.map(
    ({ label, text }) =>
      html`<tr>
        <th>${label}</th>
        <td>${renderWrittenText(text)}</td>
      </tr>`,
  );
  return html`<div class="card">
    <div class="row">
      <h3>
        ${t(`tools.kinds.${session.kind}`)}
        <span class="secondary">${formatTimestamp(session.startedAt, formatters)}</span>
      </h3>
      <span class="secondary">${formatDuration(session.durationSec, t)}</span>
    </div>
    ${
      rows.length > 0 &&
      html`<table>
        ${rows}
      </table>`
    }
  </div>`;
}

/**
 * `attempts` (completed) and `sessions` are oldest first; `start` and `end` are the period's first and last day.
 * @param {import('./layout').DocumentContext} context
 */
export function createPeriodDocument({ attempts, sessions, start, end, includesText }, context) {
  const { t, formatters } = context;
  const attemptCards = attempts.map((attempt) => renderAttempt(attempt, context));
  const sessionCards = sessions.map((session) => renderSession(session, includesText, context));
  const isTextOmitted = sessions.length > 0 && !includesText;
  return createDocument(
    {
      title: t('export.period.documentTitle'),
      subtitle: t('export.period.range', {
        start: formatters.formatDate(start),
        end: formatters.formatDate(end),
      }),
      disclaimer: `${t('common.notDiagnosis')} ${t('export.period.careNote')}`,
      content: [
        renderSection(t('export.period.overview'), renderOverview({ attempts, sessions }, t)),
        isTextOmitted && html`<p class="secondary">${t('export.period.textOmitted')}</p>`,
        renderSection(t('export.period.tests'), attemptCards),
        renderSection(t('export.period.sessions'), sessionCards),
      ],
    },
    context,
  );
}
