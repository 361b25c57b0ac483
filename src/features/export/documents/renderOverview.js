import { hasBothRatings } from '../../../components/describeSession';
import { html } from './html';

const listDistinctValues = (records, fieldName) => [...new Set(records.map((record) => record[fieldName]))];

function renderTable(headings, rows) {
  const renderRow = ([name, ...values]) =>
    html`<tr>
      <th>${name}</th>
      ${values.map((value) => html`<td>${value}</td>`)}
    </tr>`;
  const headingCells = headings.map((heading) => html`<th>${heading}</th>`);
  return html`<table>
    <thead>
      <tr>
        ${headingCells}
      </tr>
    </thead>
    ${rows.map(renderRow)}
  </table>`;
}

/** Only sessions with both ratings count, so a missing one is never averaged as zero. */
function describeAverageIntensity(sessions, t) {
  const ratedSessions = sessions.filter(hasBothRatings);
  if (ratedSessions.length === 0) return t('tools.intensity.unrated');
  const getAverage = (fieldName) =>
    Math.round(ratedSessions.reduce((sum, session) => sum + session[fieldName], 0) / ratedSessions.length);
  return `${getAverage('intensityBefore')} → ${getAverage('intensityAfter')}`;
}

function renderScoreTable(attempts, t) {
  const rows = listDistinctValues(attempts, 'area').map((area) => {
    const totals = attempts.filter((attempt) => attempt.area === area).map(({ total }) => total);
    return [t(`assessments.areas.${area}`), totals.join(' → ')];
  });
  const headings = ['tests', 'scoresHeading'].map((name) => t(`export.period.${name}`));
  return html`${renderTable(headings, rows)}
    <p class="secondary">${t('export.period.testsNote')}</p>`;
}

function renderSessionTable(sessions, t) {
  const rows = listDistinctValues(sessions, 'kind').map((kind) => {
    const kindSessions = sessions.filter((session) => session.kind === kind);
    return [t(`tools.kinds.${kind}`), kindSessions.length, describeAverageIntensity(kindSessions, t)];
  });
  const headings = ['sessions', 'countHeading', 'intensityHeading'].map((name) => t(`export.period.${name}`));
  return renderTable(headings, rows);
}

/** Returns a table for each of `attempts` and `sessions` (oldest first) that is not empty. */
export function renderOverview({ attempts, sessions }, t) {
  return [
    attempts.length > 0 && renderScoreTable(attempts, t),
    sessions.length > 0 && renderSessionTable(sessions, t),
  ].filter(Boolean);
}
