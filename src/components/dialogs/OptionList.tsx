import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { createSearchPredicate } from '../../domain/textKeys';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../common/AppText';
import { getIndexKey } from '../common/getIndexKey';
import { OptionRow } from '../common/OptionRow';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionListProps<Value> {
  options: PickerOption<Value>[];
  selectedValue?: Value;
  /** Shown when options is empty. */
  emptyText?: string;
  onSelect: (value: Value) => void;
}

/** A single choice from a list of any length. A long list gets a search field. */
export function OptionList<Value>({
  options,
  selectedValue,
  emptyText,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isMatch = createSearchPredicate(searchText);

  return (
    <>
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
        keyExtractor={getIndexKey}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={3}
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
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  emptyText: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
