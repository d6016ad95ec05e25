import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { BatchedList } from '../../../components/common/BatchedList';
import type { CsvColumn } from '../../../domain/csv/columns';
import type { CsvRow } from '../../../domain/csv/parseRows';
import { abbreviateCell } from '../../../i18n/importLabels';
import { RADIUS, SPACING } from '../../../theme/dimensions';
import { createThemedStyles } from '../../../theme/themedStyles';

const ROW_HEIGHT = 29;
const MAX_COLUMN_WIDTH = 180;

interface PreviewTableProps {
  columns: CsvColumn[];
  rows: CsvRow[];
}

/** Scrolls sideways beside fixed row numbers. Virtualized by column, since a file can have 200. */
export function PreviewTable({ columns, rows }: PreviewTableProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { height: ROW_HEIGHT * fontScale }];
  const columnStyle = { maxWidth: MAX_COLUMN_WIDTH * fontScale };

  function renderColumn(header: string, cells: string[], color: 'text' | 'secondaryText') {
    return (
      <>
        <View style={[cellStyle, styles.headerCell]}>
          <AppText variant="code" numberOfLines={1}>
            {abbreviateCell(header)}
          </AppText>
        </View>
        {cells.map((cell, index) => (
          <View key={index} style={cellStyle}>
            <AppText variant="secondary" color={color} numberOfLines={1}>
              {abbreviateCell(cell)}
            </AppText>
          </View>
        ))}
      </>
    );
  }

  return (
    <View style={styles.table}>
      <View style={styles.rowNumbers}>
        {renderColumn(
          '',
          rows.map(({ rowNumber }) => String(rowNumber)),
          'secondaryText',
        )}
      </View>
      <BatchedList
        horizontal
        data={columns}
        keyExtractor={({ header }) => header}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.columns}
        renderItem={({ item: { header, index } }) => (
          <View style={columnStyle}>
            {renderColumn(
              header,
              rows.map(({ cells }) => cells[index] ?? ''),
              'text',
            )}
          </View>
        )}
        // Extends the rows to the edge when the columns are narrower than the screen.
        ListFooterComponent={
          <>
            {renderColumn(
              '',
              rows.map(() => ''),
              'text',
            )}
          </>
        }
        ListFooterComponentStyle={styles.columns}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  rowNumbers: { backgroundColor: colors.card },
  columns: { flexGrow: 1 },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  headerCell: { borderTopWidth: 0, backgroundColor: colors.primaryContainer },
}));
