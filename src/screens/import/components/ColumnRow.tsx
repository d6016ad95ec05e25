import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { DropdownField } from '../../../components/common/DropdownField';
import { FieldRow } from '../../../components/common/FieldRow';
import { Notice } from '../../../components/common/Notice';
import type { ImportField } from '../../../domain/csv/assetFields';
import type { CsvColumn } from '../../../domain/csv/columns';
import { abbreviateCell } from '../../../i18n/importLabels';
import { SPACING } from '../../../theme/dimensions';
import { createThemedStyles } from '../../../theme/themedStyles';

const UNMAPPED = 'unmapped';

interface ColumnRowProps {
  column: CsvColumn;
  field: ImportField | null;
  fieldOptions: { value: ImportField; label: string }[];
  /** False when the column is dropped unless it is mapped. */
  isKeptAsExtra: boolean;
  onChange: (field: ImportField | null) => void;
}

export function ColumnRow({
  column,
  field,
  fieldOptions,
  isKeptAsExtra,
  onChange,
}: ColumnRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const unmappedLabel = isKeptAsExtra
    ? t('import.columns.extraColumn')
    : t('import.columns.notImported');

  return (
    <View style={styles.row}>
      <FieldRow>
        <View style={styles.description}>
          <AppText variant="label" numberOfLines={2}>
            {abbreviateCell(column.header)}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {column.sample === null ? t('import.columns.noValues') : abbreviateCell(column.sample)}
          </AppText>
        </View>
        <DropdownField<ImportField | typeof UNMAPPED>
          label={t('import.columns.fieldFor', { header: column.header })}
          isLabelHidden
          isMuted={field === null}
          options={[{ value: UNMAPPED, label: unmappedLabel }, ...fieldOptions]}
          value={field ?? UNMAPPED}
          onChange={(value) => onChange(value === UNMAPPED ? null : value)}
        />
      </FieldRow>
      {field === 'status' && <Notice icon="alert-outline" text={t('import.columns.statusHint')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  description: { flexGrow: 1, justifyContent: 'center' },
}));
