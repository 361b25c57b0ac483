import { parseTranscript } from '../../../core/ai/transcript';
import { PATTERN_COLORS } from '../../../ui/toxicityColors';
import { html } from './html';
import {
  createDocument,
  formatTimestamp,
  getPrintColor,
  renderBar,
  renderSection,
  renderWrittenText,
} from './layout';

function renderSummary({ score, band, dominantPattern, summary }, t) {
  return html`<div class="card">
    <div class="row">
      <p>
        <span class="score large">${score}</span>
        <span class="secondary">${t('assessments.result.outOf')}</span>
      </p>
      <h3 style="color: ${getPrintColor(band)}">${t(`toxicity.bandLabels.${band}`)}</h3>
    </div>
    ${renderBar(score, band)}
    <p class="secondary">${t('toxicity.mainPattern')}</p>
    <h3>${t(`toxicity.patterns.${dominantPattern}`)}</h3>
    <p>${renderWrittenText(summary)}</p>
  </div>`;
}

function renderQuote({ text, pattern, explanation, sender }, t) {
  const patternName = t(pattern === 'none' ? 'toxicity.loadedWording' : `toxicity.patterns.${pattern}`);
  return html`<div class="card">
    <div class="row">
      <b style="color: ${getPrintColor(PATTERN_COLORS[pattern])}">${patternName}</b>
      <span class="secondary">${sender !== 'unknown' && t(`toxicity.senders.${sender}`)}</span>
    </div>
    <p class="quote">${renderWrittenText(t('toxicity.quote', { text }))}</p>
    <p>${explanation}</p>
  </div>`;
}

function renderMessage({ direction, text }, t) {
  const sender = direction !== 'unknown' && html`<b>${t(`toxicity.senders.${direction}`)}</b>`;
  return html`<div class="message">${sender}<span>${text}</span></div>`;
}

/** @param {import('./layout').DocumentContext} context */
export function createReportDocument(report, { includesSourceText }, context) {
  const { t, formatters } = context;
  const sourceMessages = includesSourceText ? parseTranscript(report.sourceText) : [];
  const quotes = report.quotes.map((quote) => renderQuote(quote, t));
  const messages = sourceMessages.map((message) => renderMessage(message, t));
  return createDocument(
    {
      title: t('export.report.title'),
      subtitle: formatTimestamp(report.createdAt, formatters),
      disclaimer: `${t('toxicity.disclaimer')} ${t('export.report.lowScoreNote')}`,
      content: [
        renderSummary(report, t),
        renderSection(t('toxicity.quotesTitle'), quotes),
        renderSection(t('toxicity.sourceTitle'), messages),
      ],
    },
    context,
  );
}
