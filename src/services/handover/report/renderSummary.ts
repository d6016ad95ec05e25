import {
  type Asset,
  ASSET_STATUSES,
  CONDITIONS,
  CONFIRMED_STATUSES,
} from '../../../domain/entities';
import type { BuildingSurvey } from '../../../domain/handover/survey';
import { type Content, type Markup, markup } from '../../../domain/report/markup';
import { countStatuses } from '../../../domain/report/reportContent';
import { calculateProgress, type StatusCounts } from '../../../domain/status';
import { LIGHT_COLORS as COLORS, type Tone } from '../../../theme/colors';
import { STATUS_TONES } from '../../../theme/tones';
import {
  renderCondition,
  renderRow,
  renderSecondaryLine,
  renderStatus,
  renderTable,
  renderTag,
  type TableColumn,
} from './reportElements';
import { CONDITION_TONES } from './reportStyles';
import type { ReportTexts } from './reportTexts';

const RING_RADIUS = 40;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function renderStatusRing(texts: ReportTexts, counts: StatusCounts): Markup {
  const { assetCount, percentage } = calculateProgress(counts);
  const renderArc = (color: string, offset: number, length: number) =>
    markup`<circle cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke="${color}" stroke-width="13"
      stroke-dasharray="${length} ${RING_LENGTH}" stroke-dashoffset="${-offset}" transform="rotate(-90 50 50)"/>`;

  const arcs = [renderArc(COLORS.openContainer, 0, RING_LENGTH)];
  let offset = 0;
  for (const status of CONFIRMED_STATUSES.filter((status) => counts[status] > 0)) {
    const length = (counts[status] / assetCount) * RING_LENGTH;
    arcs.push(renderArc(COLORS[STATUS_TONES[status]], offset, length));
    offset += length;
  }
  return markup`<svg width="160" height="160" viewBox="0 0 100 100" text-anchor="middle">${arcs}
    <text x="50" y="52" font-size="17" font-weight="bold" fill="${COLORS.text}">${percentage}%</text>
    <text x="50" y="63" font-size="6.5" fill="${COLORS.secondaryText}">${texts.t('report.checked')}</text>
  </svg>`;
}

/** A legend entry with a bar for count out of totalCount. */
function renderBarRow(
  texts: ReportTexts,
  { label, tone, count }: { label: Content; tone: Tone; count: number },
  totalCount: number,
): Markup {
  const percentage = totalCount === 0 ? 0 : (count * 100) / totalCount;
  return markup`<tr><td style="width:38mm">${label}</td>
    <td><svg width="100%" height="10">
      <rect width="100%" height="10" rx="3" fill="${COLORS.card}"/>
      <rect width="${percentage}%" height="10" rx="3" fill="${COLORS[tone]}"/>
    </svg></td>
    <td class="number" style="width:16mm"><b>${texts.formatNumber(count)}</b></td></tr>`;
}

function renderStatusSummary(texts: ReportTexts, counts: StatusCounts): Markup {
  const progress = calculateProgress(counts);
  const rows = ASSET_STATUSES.map((status) => {
    const label = renderStatus(texts, { status });
    const entry = { label, tone: STATUS_TONES[status], count: counts[status] };
    return renderBarRow(texts, entry, progress.assetCount);
  });
  const intro = texts.t('report.statusIntro', { ...progress, count: progress.assetCount });
  return markup`<h3>${texts.t('fields.status')}</h3><p class="intro">${intro}</p>
    <div class="columns">
      <div class="column chart">${renderStatusRing(texts, counts)}</div>
      <div class="column middle"><table class="legend">${rows}</table></div>
    </div>`;
}

function renderConditionSummary(texts: ReportTexts, assets: Asset[]): Markup {
  const { t } = texts;
  const rows = [...CONDITIONS, null].map((condition) => {
    const count = assets.filter((asset) => asset.condition === condition).length;
    const entry =
      condition === null
        ? { label: renderTag('open', t('report.notRated')), tone: 'open' as const }
        : { label: renderCondition(texts, { condition }), tone: CONDITION_TONES[condition] };
    return renderBarRow(texts, { ...entry, count }, assets.length);
  });
  return markup`<h3>${t('fields.condition')}</h3><p class="intro">${t('report.conditionIntro')}</p>
    <table class="legend unsplit">${rows}</table>`;
}

function renderBuildingTable(texts: ReportTexts, buildings: BuildingSurvey[]): Markup {
  const { t } = texts;
  const columns: TableColumn[] = [
    [t('report.building'), 36],
    ...ASSET_STATUSES.map((status): TableColumn => [texts.formatStatus(status), 16]),
  ];
  const rows = buildings.map(({ building, assets }) => {
    const counts = countStatuses(assets);
    return renderRow([
      [building.name, renderSecondaryLine(building.address)],
      ...ASSET_STATUSES.map((status) => texts.formatNumber(counts[status])),
    ]);
  });
  return markup`<h3>${t('report.perBuilding')}</h3>${renderTable(columns, rows)}`;
}

export function renderSummary(
  texts: ReportTexts,
  buildings: BuildingSurvey[],
  counts: StatusCounts,
  findingsOverview: Markup,
): Markup {
  const assets = buildings.flatMap((survey) => survey.assets);
  return markup`<section><h2>${texts.t('report.summary')}</h2>
    ${renderStatusSummary(texts, counts)}
    ${renderConditionSummary(texts, assets)}
    ${findingsOverview}
    ${texts.hasSeveralBuildings && renderBuildingTable(texts, buildings)}
  </section>`;
}
