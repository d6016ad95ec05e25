import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconBadge } from '../../../components/common/IconBadge';
import { Notice } from '../../../components/common/Notice';
import { TitleRow } from '../../../components/common/TitleRow';
import { listCaptures } from '../../../domain/backup/backupFormat';
import { joinDetails } from '../../../i18n/formatters';
import type { PlannedProject } from '../../../services/backup/planRestore';
import { layoutStyles } from '../../../theme/layoutStyles';

export function PlannedProjectCard({ planned }: { planned: PlannedProject }) {
  const { t } = useTranslation();
  const { project, buildings, copyName } = planned;
  const counts = joinDetails([
    t('common.buildingCount', { count: buildings.length }),
    t('common.assetCount', { count: buildings.flatMap(({ assets }) => assets).length }),
    t('common.evidenceCount', { count: buildings.flatMap(listCaptures).length }),
  ]);

  return (
    <Card style={layoutStyles.stack}>
      <TitleRow
        title={project.name}
        subtitle={project.client}
        leading={<IconBadge icon="folder-outline" />}
        trailing={null}
      />
      <AppText variant="secondary">{counts}</AppText>
      {copyName !== null && (
        <Notice
          tone="primary"
          icon="content-copy"
          text={t('backup.restoredAsCopy', { copyName })}
        />
      )}
    </Card>
  );
}
