import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Page } from '../../database/paging';
import type { Evidence } from '../../domain/entities';
import type { QueryState } from '../../hooks/useDatabaseQuery';
import { SPACING } from '../../theme/dimensions';
import { Notice } from '../common/Notice';

interface EvidenceSummaryProps {
  query: QueryState<Page<Evidence>>;
  columnCount: number;
  emptyText: string;
  renderItem: (evidence: Evidence) => ReactNode;
}

/** A few items in a grid that does not scroll, or a one-line empty or error state. */
export function EvidenceSummary({
  query,
  columnCount,
  emptyText,
  renderItem,
}: EvidenceSummaryProps) {
  const { t } = useTranslation();

  // Rounded down, so that a rounding error cannot wrap the last column.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;

  if (query.error !== null) {
    const action = { label: t('common.tryAgain'), onPress: query.refetch };
    return <Notice tone="error" text={t('evidence.loadFailed')} action={action} />;
  }
  if (query.data?.totalCount === 0) {
    return <Notice tone="open" icon="camera-outline" text={emptyText} />;
  }
  return (
    <View style={styles.grid}>
      {query.data?.items.map((evidence) => (
        <View key={evidence.id} style={[styles.cell, { width: cellWidth }]}>
          {renderItem(evidence)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
