import type { Asset } from '../../../domain/entities';
import { type Content, type Markup, markup } from '../../../domain/report/markup';
import type { Tone } from '../../../theme/colors';
import { STATUS_TONES } from '../../../theme/tones';
import { CONDITION_TONES } from './reportStyles';
import type { ReportTexts } from './reportTexts';

export type TableColumn = [header: string, widthPercentage: number];

export function renderTag(tone: Tone, text: string): Markup {
  return markup`<span class="tag ${tone}">${text}</span>`;
}

export function renderNotice(tone: Tone, text: string): Markup {
  return markup`<p class="notice ${tone}">${text}</p>`;
}

export function renderStatus(texts: ReportTexts, { status }: Pick<Asset, 'status'>): Markup {
  return renderTag(STATUS_TONES[status], texts.formatStatus(status));
}

export function renderCondition(
  texts: ReportTexts,
  { condition }: Pick<Asset, 'condition'>,
): Content {
  return (
    condition !== null && renderTag(CONDITION_TONES[condition], texts.formatCondition(condition))
  );
}

export function renderSecondaryLine(text: string | null): Content {
  return Boolean(text) && markup`<div class="secondary">${text}</div>`;
}

export function renderColumns(cells: Content[], className = ''): Markup {
  const columns = cells.map((cell) => markup`<div class="column">${cell}</div>`);
  return markup`<div class="columns ${className}">${columns}</div>`;
}

/** The first cell is the row's key, such as an asset code. Notes span the other columns below. */
export function renderRow([key = null, ...cells]: Content[], notes: string | null = null): Markup {
  const otherCells = cells.map((cell) => markup`<td>${cell}</td>`);
  const notesRow =
    notes !== null &&
    markup`<tr class="notes"><td></td><td colspan="${cells.length}">${notes}</td></tr>`;
  return markup`<tbody><tr><td class="code">${key}</td>${otherCells}</tr>${notesRow}</tbody>`.joinChunks();
}

/** The headers, and the title when there is one, repeat on each page of the table. */
export function renderTable(columns: TableColumn[], rows: Markup[], title?: Content): Markup {
  const titleRow =
    title !== undefined &&
    markup`<tr><th class="title" colspan="${columns.length}">${title}</th></tr>`;
  return markup`<table class="assets">
    <colgroup>${columns.map(([, width]) => markup`<col style="width:${width}%">`)}</colgroup>
    <thead>${titleRow}<tr>${columns.map(([header]) => markup`<th>${header}</th>`)}</tr></thead>
    ${rows}</table>`;
}
