import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentProps, Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownField } from '../../../components/common/DropdownField';
import { TextField } from '../../../components/common/TextField';
import { EVIDENCE_CATEGORIES } from '../../../domain/entities';
import type { EvidenceDetails } from '../../../domain/evidenceDetails';

export interface EvidenceFieldsProps {
  details: EvidenceDetails;
  onChange: Dispatch<SetStateAction<EvidenceDetails>>;
}

// The sheet moves above the keyboard only for its own input component.
function renderSheetInput(inputProps: ComponentProps<typeof BottomSheetTextInput>) {
  return <BottomSheetTextInput {...inputProps} />;
}

export function EvidenceFields({ details, onChange }: EvidenceFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DropdownField
        label={t('evidence.category')}
        options={EVIDENCE_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
        value={details.category}
        onChange={(category) => onChange({ ...details, category })}
      />
      <TextField
        label={t('evidence.caption')}
        value={details.caption}
        onChangeText={(caption) => onChange({ ...details, caption })}
        returnKeyType="done"
        render={renderSheetInput}
      />
    </>
  );
}
