import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { useExportOverview } from '../../hooks/export/useExportOverview';
import type { ScreenProps } from '../../navigation/routes';
import { ExportForm } from './components/ExportForm';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const query = useExportOverview(route.params.buildingId);
  return (
    <QueryScreen title={t('export.title')} query={query}>
      {(overview) => <ExportForm overview={overview} />}
    </QueryScreen>
  );
}
