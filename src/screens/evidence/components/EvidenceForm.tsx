import { BottomSheetFlatList, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { AppIconButton } from '../../../components/common/AppIconButton';
import { AppText } from '../../../components/common/AppText';
import { getIndexKey } from '../../../components/common/getIndexKey';
import { SearchField } from '../../../components/common/SearchField';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { toggleLinkedAsset } from '../../../domain/evidenceDetails';
import { type AssetChoice, useAssetChoices } from '../../../hooks/evidence/useAssetChoices';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { AssetChoiceRow } from './AssetChoiceRow';
import { AssetChoicesNotice } from './AssetChoicesNotice';
import { EvidenceFields, type EvidenceFieldsProps } from './EvidenceFields';
import { ScopeControl } from './ScopeControl';

interface EvidenceFormProps extends EvidenceFieldsProps {
  buildingId: string;
  roomId: string;
  header: ReactNode;
  footer: ReactNode;
}

/** A search replaces the header, the fields and the footer, so that results fit above the keyboard. */
export function EvidenceForm({
  buildingId,
  roomId,
  header,
  footer,
  details,
  onChange,
}: EvidenceFormProps) {
  const { t } = useTranslation();
  const choices = useAssetChoices(buildingId, roomId, details.assets);
  const [isSearching, setIsSearching] = useState(false);

  // The rows' props keep their identity, so that typing a caption renders no row.
  const toggleAsset = useCallback(
    (asset: AssetChoice) => onChange((current) => toggleLinkedAsset(current, asset)),
    [onChange],
  );
  const renderRow = useCallback(
    ({ item: asset }: { item: AssetChoice }) => (
      <AssetChoiceRow
        asset={asset}
        showsRoom={choices.scope === 'building'}
        isChecked={details.assets.some(({ id }) => id === asset.id)}
        onToggle={toggleAsset}
      />
    ),
    [choices.scope, details.assets, toggleAsset],
  );

  function endSearch() {
    choices.setSearchText('');
    setIsSearching(false);
  }

  return (
    <>
      {isSearching ? (
        <View style={styles.searchRow}>
          <View style={layoutStyles.fill}>
            <SearchField
              Input={BottomSheetTextInput}
              autoFocus
              placeholder={t('evidence.searchAssets')}
              value={choices.searchText}
              onChangeText={choices.setSearchText}
            />
          </View>
          <AppButton variant="text" label={t('common.done')} onPress={endSearch} />
        </View>
      ) : (
        header
      )}
      <BottomSheetFlatList
        // A new list starts at the top.
        key={isSearching ? 'search' : 'form'}
        data={choices.assets}
        keyExtractor={getIndexKey}
        keyboardShouldPersistTaps="handled"
        onEndReached={choices.query.loadNextPage}
        windowSize={3}
        style={layoutStyles.fill}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <View style={[layoutStyles.stack, styles.listHeader]}>
            {!isSearching && <EvidenceFields details={details} onChange={onChange} />}
            <View style={layoutStyles.spacedRow}>
              <View style={layoutStyles.fill}>
                <SectionHeader title={t('evidence.linkToAssets')} />
              </View>
              <AppText variant="label" color="primary" aria-live="polite" style={styles.count}>
                {t('assets.selectedCount', { count: details.assets.length })}
              </AppText>
            </View>
            <View style={layoutStyles.row}>
              <View style={layoutStyles.fill}>
                <ScopeControl scope={choices.scope} onChange={choices.setScope} />
              </View>
              {!isSearching && (
                <AppIconButton
                  icon="magnify"
                  label={t('evidence.searchAssets')}
                  onPress={() => setIsSearching(true)}
                />
              )}
            </View>
            <AssetChoicesNotice choices={choices} />
          </View>
        }
        renderItem={renderRow}
      />
      {!isSearching && footer}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  listContent: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  listHeader: { marginBottom: SPACING.xs },
  count: { marginTop: SPACING.xs },
});
