import { useTranslation } from 'react-i18next';

import type { ExportDelimiter } from '../../domain/settings';
import { SegmentedControl } from './SegmentedControl';

interface DelimiterControlProps {
  label: string;
  value: ExportDelimiter;
  onChange: (delimiter: ExportDelimiter) => void;
}

export function DelimiterControl(controlProps: DelimiterControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl<ExportDelimiter>
      {...controlProps}
      options={[
        { value: ';', label: t('delimiter.semicolon') },
        { value: ',', label: t('delimiter.comma') },
      ]}
    />
  );
}
