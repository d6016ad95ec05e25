import { useTranslation } from 'react-i18next';

import { OptionPickerDialog } from '../../../components/dialogs/OptionPickerDialog';
import { setMappedField } from '../../../domain/csv/columnMapping';
import type { CsvColumn } from '../../../domain/csv/columns';
import type { ImportOptions, ImportQuestion } from '../../../domain/csv/importQuestions';
import { DATE_ORDERS } from '../../../domain/csv/parseDate';
import { abbreviateCell, formatQuestion } from '../../../i18n/importLabels';

/** No building in a file has a blank name. */
const ALL_BUILDINGS = '';

interface QuestionDialogProps {
  question: ImportQuestion;
  columns: CsvColumn[];
  options: ImportOptions;
  onAnswer: (answer: Partial<ImportOptions>) => void;
  onDismiss: () => void;
}

export function QuestionDialog({
  question,
  columns,
  options,
  onAnswer,
  onDismiss,
}: QuestionDialogProps) {
  const { t } = useTranslation();
  const { mapping, building, dateOrder } = options;

  if (question.kind === 'missingColumns') {
    const [field = 'code'] = question.fields;
    return (
      <OptionPickerDialog
        key={field}
        title={t(`import.questions.missingColumn.${field}`)}
        options={columns
          .filter(({ index }) => index !== mapping.code && index !== mapping.name)
          .map(({ index, header, sample }) => ({
            value: index,
            label: abbreviateCell(header),
            description: sample === null ? t('import.columns.noValues') : abbreviateCell(sample),
          }))}
        emptyText={t('import.questions.noOtherColumn')}
        onSelect={(index) => onAnswer({ mapping: setMappedField(mapping, index, field) })}
        onDismiss={onDismiss}
      />
    );
  }

  if (question.kind === 'severalBuildings') {
    return (
      <OptionPickerDialog
        key={question.kind}
        title={t('import.questions.building')}
        options={[
          { value: ALL_BUILDINGS, label: t('import.questions.allBuildings') },
          ...question.buildings.map(({ name, rowCount }) => ({
            value: name,
            label: abbreviateCell(name),
            description: t('import.rowCount', { count: rowCount }),
          })),
        ]}
        selectedValue={building?.kind === 'all' ? ALL_BUILDINGS : building?.name}
        onSelect={(name) =>
          onAnswer({ building: name === ALL_BUILDINGS ? { kind: 'all' } : { kind: 'one', name } })
        }
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <OptionPickerDialog
      key={question.kind}
      title={
        question.kind === 'ambiguousDates'
          ? formatQuestion(t, question)
          : t('import.questions.dateOrder')
      }
      options={DATE_ORDERS.map((value) => ({
        value,
        label: t(`import.questions.dateOrders.${value}`),
        description: t(`import.questions.dateOrderExamples.${value}`),
      }))}
      selectedValue={dateOrder ?? undefined}
      onSelect={(value) => onAnswer({ dateOrder: value })}
      onDismiss={onDismiss}
    />
  );
}
