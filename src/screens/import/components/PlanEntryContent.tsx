import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/formatters';
import { formatSkippedRow, formatWarning } from '../../../i18n/importLabels';
import { formatRoom } from '../../../i18n/labels';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { ChangeLine } from './ChangeLine';
import { ConflictRow } from './ConflictRow';
import type { PlanEntry } from './planListItems';

export function PlanEntryContent({ entry }: { entry: PlanEntry }) {
  const { t } = useTranslation();
  const today = useToday();

  const renderMessage = (rowNumber: number, message: string) => (
    <View accessible style={styles.message}>
      <AppText variant="code" color="text" style={styles.rowNumber}>
        {t('import.rowNumber', { rowNumber })}
      </AppText>
      <AppText variant="secondary" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );

  const renderTitle = (rowNumber: number, code: string) => (
    <View accessible style={layoutStyles.spacedRow}>
      <AppText variant="code" style={layoutStyles.shrink}>
        {code}
      </AppText>
      <AppText variant="caption">{t('import.rowNumber', { rowNumber })}</AppText>
    </View>
  );

  switch (entry.kind) {
    case 'conflicts':
      return <ConflictRow code={entry.asset.code} conflict={entry.conflict} />;
    case 'skipped':
      return renderMessage(entry.row.rowNumber, formatSkippedRow(t, entry.row));
    case 'warnings':
      return renderMessage(entry.warning.rowNumber, formatWarning(t, entry.warning, today));
    case 'newRooms':
      return (
        <IconLabel
          icon="map-marker-outline"
          text={formatRoom(t, entry.room)}
          color="text"
          numberOfLines={0}
        />
      );
    case 'updates':
      return (
        <>
          {renderTitle(entry.match.rowNumber, entry.match.asset.code)}
          {entry.match.changes.map((change, index) => (
            <ChangeLine key={index} change={change} />
          ))}
        </>
      );
    case 'unchanged':
      return (
        <>
          {renderTitle(entry.match.rowNumber, entry.match.asset.code)}
          <AppText variant="secondary">{entry.match.asset.name}</AppText>
        </>
      );
    case 'additions': {
      const { rowNumber, values, room } = entry.addition;
      const { code, name, status } = values;
      return (
        <>
          {renderTitle(rowNumber, code)}
          <AppText variant="secondary">
            {joinDetails([name, room && formatRoom(t, room), status && t(`status.${status}`)])}
          </AppText>
        </>
      );
    }
  }
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACING.sm },
  rowNumber: { minWidth: 68 },
});
