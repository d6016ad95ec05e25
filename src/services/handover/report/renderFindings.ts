import { type Content, type Markup, markup } from '../../../domain/report/markup';
import type { Findings, LocatedAsset } from '../../../domain/report/reportContent';
import { type Steps, visitInSteps } from '../../../domain/steps';
import { joinDetails } from '../../../i18n/formatters';
import type { Tone } from '../../../theme/colors';
import type { ReportPhotos } from '../loadReportPhotos';
import { countPhotos, renderPhotoGrid } from './renderPhotos';
import {
  renderColumns,
  renderCondition,
  renderRow,
  renderSecondaryLine,
  renderStatus,
  renderTable,
  renderTag,
  type TableColumn,
} from './reportElements';
import type { ReportTexts } from './reportTexts';

export interface FindingGroup {
  name: keyof Findings | 'defects';
  tone: Tone;
  count: number;
  body: Markup;
}

function* renderFindingTable<Item extends LocatedAsset>(
  texts: ReportTexts,
  items: Item[],
  detailHeaders: [string, string],
  renderDetails: (item: Item) => [Content, Content],
): Steps<Markup> {
  const { t } = texts;
  const columns: TableColumn[] = [
    [t('fields.code'), 13],
    [t('report.asset'), 25],
    [t('report.location'), 28],
    [detailHeaders[0], 17],
    [detailHeaders[1], 17],
  ];
  const renderItem = (item: Item) =>
    renderRow(
      [
        item.asset.code,
        [item.asset.name, renderSecondaryLine(item.asset.type)],
        [texts.formatRoom(item.room), renderSecondaryLine(texts.formatBuilding(item.building))],
        ...renderDetails(item),
      ],
      item.asset.notes,
    );
  const rows: Markup[] = [];
  yield* visitInSteps(items, (item) => rows.push(renderItem(item)));
  return renderTable(columns, rows);
}

export function* createAssetGroups(
  texts: ReportTexts,
  findings: Findings,
): Steps<Record<keyof Findings, FindingGroup>> {
  const { t } = texts;

  function createGroup(name: keyof Findings, tone: Tone, body: Markup): FindingGroup {
    return { name, tone, count: findings[name].length, body };
  }

  function renderConditionTable(items: LocatedAsset[]): Steps<Markup> {
    return renderFindingTable(
      texts,
      items,
      [t('fields.condition'), t('fields.status')],
      ({ asset }) => [renderCondition(texts, asset), renderStatus(texts, asset)],
    );
  }

  const notFoundTable = yield* renderFindingTable(
    texts,
    findings.notFound,
    [t('report.brandAndModel'), t('fields.serialNumber')],
    ({ asset }) => [joinDetails([asset.brand, asset.model]), asset.serialNumber],
  );
  const overdueTable = yield* renderFindingTable(
    texts,
    findings.overdue,
    [t('report.dueDate'), t('fields.status')],
    ({ asset, dueDate }) => [
      [texts.formatDate(dueDate), renderSecondaryLine(texts.formatOverdueTime(dueDate))],
      renderStatus(texts, asset),
    ],
  );
  const addedTable = yield* renderConditionTable(findings.addedOnSite);
  const poorTable = yield* renderConditionTable(findings.poorCondition);
  return {
    notFound: createGroup('notFound', 'error', notFoundTable),
    addedOnSite: createGroup('addedOnSite', 'primary', addedTable),
    poorCondition: createGroup('poorCondition', 'warning', poorTable),
    overdue: createGroup('overdue', 'warning', overdueTable),
  };
}

export function createDefectGroup(texts: ReportTexts, photos: ReportPhotos): FindingGroup {
  const body = renderPhotoGrid(texts, photos, 'defects');
  return { name: 'defects', tone: 'error', count: countPhotos(photos).defectCount, body };
}

function getTone({ count, tone }: FindingGroup): Tone {
  return count === 0 ? 'open' : tone;
}

export function renderFindingsOverview(texts: ReportTexts, groups: FindingGroup[]): Markup {
  const { t } = texts;
  const tiles = groups.map(
    (group) => markup`<div class="tile tall ${getTone(group)}">
      <b>${texts.formatNumber(group.count)}</b>${t(`report.groups.${group.name}.title`)}</div>`,
  );
  return markup`<h3>${t('report.findings')}</h3>${renderColumns(tiles)}`;
}

export function renderFindings(texts: ReportTexts, groups: FindingGroup[]): Markup {
  const { t } = texts;
  const renderGroup = (group: FindingGroup) => {
    const title = t(`report.groups.${group.name}.title`);
    const intro = t(`report.groups.${group.name}.intro`);
    return [
      markup`<h3>${title} ${renderTag(getTone(group), texts.formatNumber(group.count))}</h3>`,
      group.count === 0
        ? renderSecondaryLine(t('report.noFindings'))
        : markup`<p class="intro">${intro}</p>${group.body}`,
    ];
  };
  return markup`<section><h2>${t('report.findings')}</h2>${groups.map(renderGroup)}</section>`;
}
