import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { ExtraColumn } from '../../../domain/entities';
import { SPACING } from '../../../theme/dimensions';

export const ExtraColumns = memo(function ExtraColumns({ extra }: { extra: ExtraColumn[] }) {
  const { t } = useTranslation();
  const filledColumns = extra.filter(([, value]) => value !== '');
  if (filledColumns.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('assets.extraColumns')} />
      <RowGroup>
        {filledColumns.map(([header, value]) => (
          <View key={header} accessible style={styles.row}>
            <AppText variant="caption">{header}</AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
