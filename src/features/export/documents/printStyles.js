import { PALETTES } from '../../../ui/tokens';
import { html } from './html';

const { text, textSecondary, primary, divider } = PALETTES.light;

// Bars are borders, because print engines may drop backgrounds. Older WebKit knows only `page-break-*`.
// prettier-ignore
export const PRINT_STYLES = html`<style>
@page { margin: 17mm; @bottom-center { content: counter(page); font: 8pt sans-serif; color: ${textSecondary} } }
* { box-sizing: border-box; margin: 0 }
body { padding: 0 1pt; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text}; overflow-wrap: break-word }
header { padding-bottom: 10pt; margin-bottom: 14pt; border-bottom: 2pt solid ${primary} }
h1 { font-size: 22pt; line-height: 1.2 }
h2 { margin: 18pt 0 7pt; font-size: 13pt; color: ${primary}; page-break-after: avoid }
h3 { font-size: 11.5pt }
h3 span { margin-left: 4pt }
p + p { margin-top: 4pt }
table { width: 100%; margin: 6pt 0; table-layout: fixed; border-collapse: collapse }
tr, .card, .together, .message { page-break-inside: avoid }
th, td { padding: 3pt 10pt 3pt 0; border-top: 0.75pt solid ${divider}; text-align: left; vertical-align: top }
th { width: 35%; font-weight: 600 }
thead th { border-top: 0; font-size: 9pt; color: ${textSecondary} }
.card { margin-bottom: 9pt; padding: 8pt 12pt; border: 0.75pt solid ${divider}; border-radius: 9pt }
.card table { margin-bottom: 0 }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt }
.secondary { font-size: 8.5pt; font-weight: 400; color: ${textSecondary} }
.disclaimer { margin-top: 6pt }
.score { font-size: 16pt; line-height: 1.2; font-weight: 700; white-space: nowrap }
.large { font-size: 32pt; line-height: 1.1 }
.quote { margin: 4pt 0; font-size: 12pt; font-weight: 600 }
.written { white-space: pre-wrap }
.bar { margin: 3pt 0; border-top: 5pt solid ${divider} }
.bar div { margin-top: -5pt; border-top: 5pt solid }
.message { display: flex; gap: 8pt; padding: 2pt 0 }
.message b { flex: 0 0 48pt; color: ${textSecondary} }
.message span { min-width: 0 }
</style>`;
