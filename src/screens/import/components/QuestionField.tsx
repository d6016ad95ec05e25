import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import { PickerField } from '../../../components/common/PickerField';
import {
  type ImportOptions,
  type ImportQuestion,
  isQuestionOpen,
} from '../../../domain/csv/importQuestions';
import { formatQuestion } from '../../../i18n/importLabels';

interface QuestionFieldProps {
  question: ImportQuestion;
  options: ImportOptions;
  onPress: () => void;
}

/** A notice while the question is open, and a field with the answer afterwards. */
export function QuestionField({ question, options, onPress }: QuestionFieldProps) {
  const { t } = useTranslation();
  const { building, dateOrder } = options;

  if (isQuestionOpen(question, options)) {
    const action = { label: t('import.questions.choose'), onPress };
    return <Notice icon="help-circle-outline" text={formatQuestion(t, question)} action={action} />;
  }
  if (question.kind === 'severalBuildings') {
    const valueText = building?.kind === 'one' ? building.name : t('import.questions.allBuildings');
    return (
      <PickerField label={t('import.questions.building')} valueText={valueText} onPress={onPress} />
    );
  }
  const valueText = dateOrder && t(`import.questions.dateOrders.${dateOrder}`);
  return (
    <PickerField label={t('import.questions.dateOrder')} valueText={valueText} onPress={onPress} />
  );
}
