import { toLocalDateKey } from '../../../core/utilities/localDate';
import { PALETTES } from '../../../ui/tokens';
import { html } from './html';
import { PRINT_STYLES } from './printStyles';

/** @typedef {{t: Function, formatters: object, language: string, now: Date}} DocumentContext */

export const getPrintColor = (colorName) => PALETTES.light[colorName];

/** Never "Today", which would be wrong on paper by tomorrow. */
export const formatTimestamp = (date, { formatDate }) => `${formatDate(date)}, ${formatDate(date, 'time')}`;

/** Keeps the line breaks of text that a person or the AI wrote. */
export const renderWrittenText = (text) => html`<span class="written">${text}</span>`;

export function renderBar(score, colorName = 'primary') {
  const style = `width: ${Number(score)}%; color: ${getPrintColor(colorName)}`;
  return html`<div class="bar"><div style="${style}"></div></div>`;
}

/** Keeps the heading on the page of the first of `blocks`. Renders nothing without blocks. */
export function renderSection(title, blocks) {
  return (
    blocks.length > 0 &&
    html`<div class="together">
        <h2>${title}</h2>
        ${blocks[0]}
      </div>
      ${blocks.slice(1)}`
  );
}

/**
 * Returns `{html, fileName}` for the PDF service. The file name and the metadata title say nothing about
 * the content, because both show in file lists and previews.
 *
 * @param {DocumentContext} context
 */
export function createDocument({ title, subtitle, disclaimer, content }, { t, formatters, language, now }) {
  const fileName = t('export.fileName', { date: toLocalDateKey(now) });
  const { source } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${fileName}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <div class="row">
            <p>${subtitle}</p>
            <span class="secondary">${t('export.createdOn', { date: formatters.formatDate(now) })}</span>
          </div>
          <p class="secondary disclaimer">${disclaimer}</p>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
  return { html: source, fileName };
}
