import { type Content, type Markup, markup } from '../../../domain/report/markup';
import { isDefect, type LocatedEvidence } from '../../../domain/report/reportContent';
import { joinDetails } from '../../../i18n/formatters';
import type { ReportPhoto, ReportPhotos } from '../loadReportPhotos';
import { renderColumns, renderNotice, renderSecondaryLine } from './reportElements';
import type { ReportTexts } from './reportTexts';

export function renderPhoto(texts: ReportTexts, photo: ReportPhoto): Markup {
  const { t } = texts;
  const { evidence, assets, jpegBase64 } = photo;
  const location = joinDetails([
    texts.formatBuilding(photo.building),
    texts.formatRoom(photo.room),
  ]);
  const details = joinDetails([
    t(`category.${evidence.category}`),
    evidence.kind === 'video' && t('report.videoStill'),
    texts.formatDateTime(evidence.capturedAt),
  ]);
  return markup`<div class="frame"><img alt="" src="data:image/jpeg;base64,${jpegBase64}"></div>
    <div class="code">${assets.map((asset) => asset.code).join(', ')}</div>
    <div>${evidence.caption}</div>
    ${renderSecondaryLine(location)}${renderSecondaryLine(details)}`;
}

/** Renders the defects two to a row or the other photos three to a row, and says what is absent. */
export function renderPhotoGrid(
  texts: ReportTexts,
  photos: ReportPhotos,
  selection: 'defects' | 'others',
): Markup {
  const { t } = texts;
  const isSelected = (item: LocatedEvidence) => isDefect(item) === (selection === 'defects');
  const columnCount = selection === 'defects' ? 2 : 3;
  const className = selection === 'defects' ? 'photos large' : 'photos';

  const figures = photos.included.filter(isSelected).map((photo) => renderPhoto(texts, photo));
  const rows: Markup[] = [];
  for (let startIndex = 0; startIndex < figures.length; startIndex += columnCount) {
    const cells = Array.from(
      { length: columnCount },
      (_, index) => figures[startIndex + index] ?? null,
    );
    rows.push(renderColumns(cells, className));
  }

  const omittedCount = photos.omitted.filter(isSelected).length;
  const unreadableCount = photos.unreadable.filter(isSelected).length;
  const notices = [
    omittedCount > 0 && renderNotice('primary', t('report.omitted', { count: omittedCount })),
    unreadableCount > 0 &&
      renderNotice('warning', t('report.unreadable', { count: unreadableCount })),
  ];
  return markup`${notices}${rows}`;
}

/** Returns how many photos and videos are defects and how many are not, shown or absent. */
export function countPhotos({ included, omitted, unreadable }: ReportPhotos) {
  const items = [...included, ...omitted, ...unreadable];
  const defectCount = items.filter(isDefect).length;
  return { defectCount, otherCount: items.length - defectCount };
}

export function renderPhotoSection(texts: ReportTexts, photos: ReportPhotos): Content {
  const { t } = texts;
  const { defectCount, otherCount } = countPhotos(photos);
  return (
    otherCount > 0 &&
    markup`<section><h2>${t('report.photos')}</h2>
      ${defectCount > 0 && markup`<p class="intro">${t('report.photosIntro')}</p>`}
      ${renderPhotoGrid(texts, photos, 'others')}
    </section>`
  );
}
