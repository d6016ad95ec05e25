import type { Condition } from '../../../domain/entities';
import { type Markup, markup } from '../../../domain/report/markup';
import { LIGHT_COLORS as COLORS, type Tone } from '../../../theme/colors';

export const CONDITION_TONES: Record<Condition, Tone> = {
  1: 'found',
  2: 'found',
  3: 'primary',
  4: 'warning',
  5: 'error',
};

const TONES: Tone[] = ['primary', 'open', 'found', 'error', 'notApplicable', 'warning'];

const TONE_RULES = TONES.map(
  (tone) => markup`.${tone} { color: ${COLORS[tone]}; background: ${COLORS[`${tone}Container`]}; }`,
);

// Tables and blocks only: WebKit and older Android web views paginate flexbox and grid unreliably.
// A web view without page margin boxes prints no footer.
export const REPORT_STYLES: Markup = markup`
@page {
  size: A4; margin: 16mm 15mm 18mm;
  @bottom-left { content: 'Walkdown'; font: bold 7.5pt sans-serif; color: ${COLORS.primary}; }
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 7.5pt sans-serif; color: ${COLORS.secondaryText};
  }
}
@page :first { @bottom-left { content: none; } @bottom-right { content: none; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  margin: 0; color: ${COLORS.text}; overflow-wrap: break-word;
  font: 9pt/1.4 Montserrat, 'Avenir Next', Roboto, 'Helvetica Neue', Arial, sans-serif;
}
h1, h2, h3, h4, p { margin: 0; }
h2, h3, h4, .intro { page-break-after: avoid; page-break-inside: avoid; }
h2 {
  margin-bottom: 4mm; padding-bottom: 2mm; font-size: 16pt; color: ${COLORS.primary};
  border-bottom: 1.5pt solid ${COLORS.primary};
}
h3 { margin: 7mm 0 2mm; font-size: 11.5pt; }
h2 + h3 { margin-top: 0; }
h4 { margin: 5mm 0 2mm; font-size: 10pt; color: ${COLORS.primary}; }
section { page-break-before: always; }
section.continued { margin-top: 10mm; page-break-before: auto; }
.unsplit, .assets tbody, tr, .columns { page-break-inside: avoid; }
.secondary, .intro { color: ${COLORS.secondaryText}; }
.intro { margin-bottom: 2mm; }
.code { font-weight: bold; color: ${COLORS.primary}; }
.notes td { padding-top: 0; white-space: pre-line; font-style: italic; }
.number { text-align: right; }
.tag { display: inline-block; padding: 0.2mm 1.6mm; border-radius: 1.5mm; font-weight: 600; }
h3 .tag { margin-left: 1mm; font-size: 9pt; vertical-align: 1pt; }
.notice { margin: 3mm 0; padding: 2.5mm 3.5mm; border-radius: 2mm; page-break-inside: avoid; }
.card {
  padding: 5mm; border: 0.5pt solid ${COLORS.divider}; border-radius: 3mm;
  background: ${COLORS.card};
}
${TONE_RULES}

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; page-break-after: avoid; }
th, td { padding: 1.2mm 1.8mm; text-align: left; vertical-align: top; }
tr:last-child td, .legend td, .facts td { border-bottom: 0.5pt solid ${COLORS.divider}; }
th { font-size: 7.5pt; color: ${COLORS.secondaryText}; background: ${COLORS.card}; }
th.title { font-size: 9pt; color: ${COLORS.text}; background: ${COLORS.primaryContainer}; }
th.title .secondary, .code .secondary { font-weight: normal; }
.assets { margin-bottom: 3.5mm; font-size: 8pt; }
.legend td { vertical-align: middle; }
.legend svg { display: block; }

.columns { display: table; width: 100%; table-layout: fixed; }
.column { display: table-cell; vertical-align: top; }
.column + .column { padding-left: 4mm; }
.column.middle { vertical-align: middle; }
.column.chart { width: 52mm; }

.cover { padding: 12mm 12mm 14mm; border-radius: 5mm; color: ${COLORS.onSummaryCard}; background: ${COLORS.summaryCard}; }
.cover .brand { font-size: 14pt; font-weight: bold; }
.cover svg { display: block; margin: 4mm 0 4mm auto; }
.cover .heading { display: table-cell; height: 58mm; vertical-align: bottom; word-break: break-word; }
.cover .kind { font-size: 13pt; }
.cover h1 { margin: 1mm 0 2mm; font-size: 24pt; line-height: 1.15; }
.cover .scope { font-size: 15pt; }
.facts { margin: 9mm 0; font-size: 10.5pt; }
.facts td { padding: 2.5mm 1mm; }
.facts .secondary { width: 42mm; }
.tile { padding: 3.5mm 1mm; border-radius: 3mm; text-align: center; font-weight: 600; }
.tile.tall { height: 25mm; font-size: 8pt; }
.tile b { display: block; font-size: 18pt; line-height: 1.2; }

.photos { margin-bottom: 4mm; font-size: 8pt; }
.photos .column, .photos .column + .column { padding: 0 1.5mm; }
.frame { height: 56mm; margin-bottom: 1.5mm; border-radius: 2mm; overflow: hidden; background: ${COLORS.card}; }
.large .frame { height: 84mm; }
.frame img { display: block; width: 100%; height: 100%; object-fit: contain; }

.signature p { height: 12mm; padding-top: 7mm; border-bottom: 0.5pt solid ${COLORS.inputOutline}; }
.signature p:last-child { height: 24mm; padding-top: 19mm; }
`;
