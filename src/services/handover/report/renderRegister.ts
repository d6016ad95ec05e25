import type { Asset } from '../../../domain/entities';
import type { BuildingSurvey } from '../../../domain/handover/survey';
import { type Content, type Markup, markup } from '../../../domain/report/markup';
import { groupRegister } from '../../../domain/report/reportContent';
import { type Steps, visitInSteps } from '../../../domain/steps';
import { joinDetails } from '../../../i18n/formatters';
import { formatFloor } from '../../../i18n/labels';
import {
  renderCondition,
  renderRow,
  renderSecondaryLine,
  renderStatus,
  renderTable,
  type TableColumn,
} from './reportElements';
import type { ReportTexts } from './reportTexts';

function renderAssetRow(texts: ReportTexts, asset: Asset): Markup {
  const { code, name, type, brand, model, serialNumber, installYear } = asset;
  return renderRow(
    [
      code,
      [name, renderSecondaryLine(type)],
      [
        joinDetails([brand, model]),
        renderSecondaryLine(serialNumber && `${texts.serialNumberLabel} ${serialNumber}`),
      ],
      installYear,
      renderCondition(texts, asset),
      renderStatus(texts, asset),
    ],
    asset.notes,
  );
}

/** Each room is a table, so that its name and headers stay near even where headers do not repeat. */
function* renderBuilding(texts: ReportTexts, survey: BuildingSurvey): Steps<Content> {
  const { t } = texts;
  const columns: TableColumn[] = [
    [t('fields.code'), 13],
    [t('report.asset'), 28],
    [t('report.brandAndModel'), 21],
    [t('report.installYear'), 7],
    [t('fields.condition'), 14],
    [t('fields.status'), 17],
  ];
  const { floors, assetsWithoutRoom } = groupRegister(survey);
  const content: Content[] = [markup`<h3>${survey.building.name}</h3>`];

  function* addTable(name: string, floorName: string | null, assets: Asset[]): Steps<void> {
    const rows: Markup[] = [];
    yield* visitInSteps(assets, (asset) => rows.push(renderAssetRow(texts, asset)));
    const details = joinDetails([
      floorName,
      texts.formatBuilding(survey.building),
      t('common.assetCount', { count: assets.length }),
    ]);
    const title = markup`${name} <span class="secondary">&middot; ${details}</span>`;
    content.push(renderTable(columns, rows, title));
  }

  for (const { floor, rooms } of floors) {
    const floorName = floor === null ? null : formatFloor(t, floor);
    if (floorName !== null || floors.length > 1) {
      content.push(markup`<h4>${floorName ?? t('report.noFloor')}</h4>`);
    }
    for (const { room, assets } of rooms) {
      yield* addTable(room.name, floorName, assets);
    }
  }
  if (assetsWithoutRoom.length > 0) {
    content.push(floors.length > 0 && markup`<h4>${t('report.otherAssets')}</h4>`);
    yield* addTable(t('common.noRoom'), null, assetsWithoutRoom);
  }
  return [content, survey.assets.length === 0 && renderSecondaryLine(t('report.noAssets'))];
}

export function* renderRegister(texts: ReportTexts, buildings: BuildingSurvey[]): Steps<Markup> {
  const content: Content[] = [];
  for (const survey of buildings) {
    content.push(yield* renderBuilding(texts, survey));
  }
  return markup`${content}`;
}
