import type { Survey } from '../../../domain/handover/survey';
import type { Markup } from '../../../domain/report/markup';
import { MAX_CONTENT_LENGTH, MAX_PHOTOS_LENGTH } from '../../../domain/report/reportBudget';
import { collectFindings, type Findings } from '../../../domain/report/reportContent';
import type { Steps } from '../../../domain/steps';
import { createAssetGroups, type FindingGroup } from './renderFindings';
import { renderRegister } from './renderRegister';
import { renderNotice } from './reportElements';
import type { ReportTexts } from './reportTexts';

export interface AssetTables {
  groups: Record<keyof Findings, FindingGroup>;
  register: Markup;
  /** The length that the tables leave for the photos. */
  photoBudget: number;
}

/** Renders the findings and then the register. A notice replaces a table that no longer fits. */
export function* renderAssetTables(texts: ReportTexts, { buildings }: Survey): Steps<AssetTables> {
  let remainingLength = MAX_CONTENT_LENGTH;
  function fitTable(table: Markup): Markup {
    if (table.length > remainingLength) {
      return renderNotice('warning', texts.t('report.tableOmitted'));
    }
    remainingLength -= table.length;
    return table;
  }

  const groups = yield* createAssetGroups(texts, collectFindings(buildings, texts.today));
  for (const group of Object.values(groups)) {
    group.body = fitTable(group.body);
  }
  const register = fitTable(yield* renderRegister(texts, buildings));
  return { groups, register, photoBudget: Math.min(MAX_PHOTOS_LENGTH, remainingLength) };
}
