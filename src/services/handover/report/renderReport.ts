import type { Survey } from '../../../domain/handover/survey';
import { type Markup, markup } from '../../../domain/report/markup';
import { countStatuses } from '../../../domain/report/reportContent';
import type { ReportPhotos } from '../loadReportPhotos';
import type { AssetTables } from './renderAssetTables';
import { renderCover } from './renderCover';
import { createDefectGroup, renderFindings, renderFindingsOverview } from './renderFindings';
import { renderPhotoSection } from './renderPhotos';
import { renderSummary } from './renderSummary';
import { renderColumns } from './reportElements';
import { REPORT_STYLES } from './reportStyles';
import type { ReportTexts } from './reportTexts';

/** The web view that prints the report loads nothing but the inlined images. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function renderSignOff({ t }: ReportTexts, { project, scopeName }: Survey): Markup {
  const fields = [t('fields.name'), t('report.company'), t('report.date'), t('report.signature')];
  const blocks = [t('report.handedOverBy'), t('report.receivedBy')].map(
    (role) => markup`<div class="card signature"><b>${role}</b>
      ${fields.map((field) => markup`<p class="secondary">${field}</p>`)}</div>`,
  );
  const subject = scopeName === project.name ? scopeName : `${project.name}, ${scopeName}`;
  return markup`<section class="continued unsplit"><h2>${t('report.signOff')}</h2>
    <p class="intro">${t('report.signOffIntro', { subject })}</p>${renderColumns(blocks)}
    <h3>${t('report.disclaimerTitle')}</h3><p class="secondary">${t('common.disclaimer')}</p>
  </section>`;
}

/** Returns the report as one self-contained HTML document. */
export function renderReport(
  texts: ReportTexts,
  survey: Survey,
  { groups, register }: AssetTables,
  photos: ReportPhotos,
): Markup {
  const { buildings } = survey;
  const counts = countStatuses(buildings.flatMap(({ assets }) => assets));
  const findingGroups = [
    groups.notFound,
    groups.addedOnSite,
    groups.poorCondition,
    createDefectGroup(texts, photos),
    groups.overdue,
  ];

  return markup`<!DOCTYPE html>
<html lang="${texts.language}"><head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>${texts.t('report.title')} &ndash; ${survey.scopeName}</title>
  <style>${REPORT_STYLES}</style>
</head><body>
  ${renderCover(texts, survey, counts)}
  ${renderSummary(texts, buildings, counts, renderFindingsOverview(texts, findingGroups))}
  ${renderFindings(texts, findingGroups)}
  <section><h2>${texts.t('report.register')}</h2>${register}</section>
  ${renderPhotoSection(texts, photos)}
  ${renderSignOff(texts, survey)}
</body></html>`;
}
