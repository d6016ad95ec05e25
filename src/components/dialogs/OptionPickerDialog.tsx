import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { createSearchPredicate } from '../../domain/textKeys';
import { SPACING } from '../../theme/dimensions';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';
import { AppDialog } from './AppDialog';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionPickerDialogProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  selectedValue?: Value;
  /** Shown when options is empty. */
  emptyText?: string;
  /** A text AppButton beside Cancel. */
  extraAction?: ReactNode;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** A single choice from a list of any length. A long list gets a search field. */
export function OptionPickerDialog<Value>({
  title,
  options,
  selectedValue,
  emptyText,
  extraAction,
  onSelect,
  onDismiss,
}: OptionPickerDialogProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isMatch = createSearchPredicate(searchText);

  return (
    <AppDialog
      title={title}
      isScrollable={false}
      onDismiss={onDismiss}
      actions={
        <>
          {extraAction}
          <AppButton variant="text" label={t('common.cancel')} onPress={onDismiss} />
        </>
      }
    >
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('common.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {/* FlatList, unlike FlashList, takes its height from its content. */}
      <FlatList
        data={options.filter(({ label, description = '' }) => isMatch(`${label} ${description}`))}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        renderItem={({ item: { value, label, description } }) => (
          <Touchable
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
          >
            <OptionRow
              label={label}
              description={description}
              isSelected={value === selectedValue}
            />
          </Touchable>
        )}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.emptyText}>
            {options.length === 0 ? emptyText : t('common.noResults')}
          </AppText>
        }
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  emptyText: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
