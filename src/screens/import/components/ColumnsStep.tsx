import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { BatchedList } from '../../../components/common/BatchedList';
import { IconLabel } from '../../../components/common/IconLabel';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { IMPORT_FIELDS, REQUIRED_FIELDS } from '../../../domain/csv/assetFields';
import { getMappedField, setMappedField } from '../../../domain/csv/columnMapping';
import {
  type ImportOptions,
  type ImportQuestion,
  isQuestionOpen,
  listQuestions,
} from '../../../domain/csv/importQuestions';
import { listDerivedColumns } from '../../../domain/csv/ownExport';
import type { CsvTable } from '../../../domain/csv/readTable';
import { goToPreviousStep } from '../../../hooks/import/useImportNavigation';
import { useImportPlan } from '../../../hooks/import/useImportPlan';
import {
  type ImportSource,
  updateImportOptions,
  useImportWizardStore,
} from '../../../store/useImportWizardStore';
import { SPACING } from '../../../theme/dimensions';
import { ColumnRow } from './ColumnRow';
import { FileCard } from './FileCard';
import { QuestionDialog } from './QuestionDialog';
import { QuestionField } from './QuestionField';
import { StepFooter } from './StepFooter';
import { StepIndicator } from './StepIndicator';
import type { StepProps } from './stepProps';

interface ColumnsStepProps extends StepProps {
  source: ImportSource;
  table: CsvTable;
}

export function ColumnsStep({ buildingId, header, source, table }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { reviewImport } = useImportPlan(buildingId);
  const options = useImportWizardStore((state) => state.options);
  const [askedKind, setAskedKind] = useState<ImportQuestion['kind'] | null>(null);
  const { mapping } = options;
  const { columns } = table;
  const questions = useMemo(() => listQuestions(table, mapping), [table, mapping]);
  const derivedColumns = useMemo(() => listDerivedColumns(columns), [columns]);
  const fieldOptions = IMPORT_FIELDS.map(({ field: value }) => {
    const isRequired = REQUIRED_FIELDS.some((requiredField) => requiredField === value);
    return { value, label: t(`fields.${value}`) + (isRequired ? ' *' : '') };
  });
  const askedQuestion = questions.find(({ kind }) => kind === askedKind);

  function continueToReview() {
    const openQuestion = questions.find((question) => isQuestionOpen(question, options));
    return openQuestion ? setAskedKind(openQuestion.kind) : reviewImport(options.mode);
  }

  function answerQuestion(answer: Partial<ImportOptions>) {
    const answeredOptions = { ...options, ...answer };
    const nextQuestion = listQuestions(table, answeredOptions.mapping).find((question) =>
      isQuestionOpen(question, answeredOptions),
    );
    updateImportOptions(answer);
    setAskedKind(nextQuestion?.kind ?? null);
  }

  const listHeader = (
    <View style={styles.header}>
      <FileCard source={source} />
      {source.isMappingRestored && (
        <Notice tone="primary" icon="history" text={t('import.columns.restored')} />
      )}
      {questions.map((question) => (
        <QuestionField
          key={question.kind}
          question={question}
          options={options}
          onPress={() => setAskedKind(question.kind)}
        />
      ))}
      <SectionHeader
        title={t('import.columns.matchedCount', {
          matchedCount: Object.keys(mapping).length,
          count: columns.length,
        })}
        action={
          <AppButton
            variant="text"
            label={t('import.columns.previewRows')}
            onPress={goToPreviousStep}
          />
        }
      />
    </View>
  );

  return (
    <Screen
      {...header}
      footer={<StepFooter label={t('import.continue')} onPress={continueToReview} />}
    >
      <StepIndicator step="columns" />
      <BatchedList
        data={columns}
        extraData={mapping}
        keyExtractor={(column) => column.header}
        renderItem={({ item: column }) => (
          <ColumnRow
            column={column}
            field={getMappedField(mapping, column.index)}
            fieldOptions={fieldOptions}
            isKeptAsExtra={column.sample !== null && !derivedColumns.includes(column)}
            onChange={(field) =>
              updateImportOptions({ mapping: setMappedField(mapping, column.index, field) })
            }
          />
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <View style={styles.footer}>
            <IconLabel
              icon="information-outline"
              text={t('import.columns.extraHint')}
              numberOfLines={0}
            />
          </View>
        }
      />
      {askedQuestion && (
        <QuestionDialog
          question={askedQuestion}
          columns={columns}
          options={options}
          onAnswer={answerQuestion}
          onDismiss={() => setAskedKind(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
});
