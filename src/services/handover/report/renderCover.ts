import { ASSET_STATUSES } from '../../../domain/entities';
import type { Survey } from '../../../domain/handover/survey';
import { type Markup, markup } from '../../../domain/report/markup';
import type { StatusCounts } from '../../../domain/status';
import { STATUS_TONES } from '../../../theme/tones';
import { renderColumns } from './reportElements';
import type { ReportTexts } from './reportTexts';

const BUILDINGS_SVG = markup`<svg width="220" height="150" viewBox="0 0 220 150" fill="none" stroke="currentColor" stroke-linecap="round">
  <g fill="currentColor" stroke="none">
    <rect x="14" y="66" width="56" height="80" rx="6" opacity="0.2"/>
    <rect x="76" y="6" width="78" height="140" rx="8" opacity="0.32"/>
    <rect x="160" y="46" width="50" height="100" rx="6" opacity="0.2"/>
  </g>
  <path d="M89 28h52M89 52h52M89 76h52M89 100h52" stroke-width="12" stroke-linecap="butt" stroke-dasharray="12 8"/>
  <path d="M28 86h28M28 104h28M28 122h28M173 66h24M173 84h24M173 102h24M173 120h24" stroke-width="5" opacity="0.5"/>
  <path d="M3 147h214" stroke-width="4"/>
</svg>`;

function renderFacts(texts: ReportTexts, { project, buildings }: Survey): Markup {
  const { t } = texts;
  const onlyBuilding = buildings.length === 1 ? buildings[0]?.building : undefined;
  const facts: [label: string, value: string | null | undefined][] = [
    [t('report.client'), project.client],
    [t('report.reference'), project.reference],
    [t('report.address'), onlyBuilding?.address],
    [t('report.yearBuilt'), onlyBuilding?.yearBuilt?.toString()],
    [t('report.date'), texts.formatDate(texts.today)],
  ];
  const rows = facts.map(([label, value]) =>
    value ? markup`<tr><td class="secondary">${label}</td><td><b>${value}</b></td></tr>` : null,
  );
  return markup`<table class="facts">${rows}</table>`;
}

export function renderCover(texts: ReportTexts, survey: Survey, counts: StatusCounts): Markup {
  const { t } = texts;
  const scope = texts.hasSeveralBuildings
    ? t('common.buildingCount', { count: survey.buildings.length })
    : (survey.buildings[0]?.building.name ?? null);
  const tiles = ASSET_STATUSES.map(
    (status) => markup`<div class="tile ${STATUS_TONES[status]}">
      <b>${texts.formatNumber(counts[status])}</b>${texts.formatStatus(status)}</div>`,
  );
  return markup`<div class="cover">
      <p class="brand">${t('common.appName')}</p>${BUILDINGS_SVG}
      <div class="heading">
        <p class="kind">${t('report.title')}</p>
        <h1>${survey.project.name}</h1>
        <p class="scope">${scope}</p>
      </div>
    </div>
    ${renderFacts(texts, survey)}${renderColumns(tiles)}`;
}
