import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppList } from '../../../components/common/AppList';
import { QueryContent } from '../../../components/common/QueryContent';
import { EvidenceTile } from '../../../components/evidence/EvidenceTile';
import type { Evidence } from '../../../domain/entities';
import type { PagedQueryState } from '../../../hooks/usePagedQuery';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/dimensions';

interface EvidenceGridProps {
  query: PagedQueryState<Evidence>;
  /** A control that stays above the grid. */
  filterControl: ReactNode;
  /** The grid scrolls to the top when this value changes. */
  filterValue: unknown;
  emptyState: ReactNode;
  /** When defined, each tile is a checkbox. */
  checkedIds?: ReadonlySet<string>;
  onPress: (evidenceId: string) => void;
}

/** A virtualized grid that reads a page at a time. */
export function EvidenceGrid({
  query,
  filterControl,
  filterValue,
  emptyState,
  checkedIds,
  onPress,
}: EvidenceGridProps) {
  const columnCount = useWindowDimensions().width < MAX_CONTENT_WIDTH ? 3 : 4;

  return (
    <>
      {Boolean(filterControl) && <View style={styles.filter}>{filterControl}</View>}
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <AppList
              data={items}
              extraData={checkedIds}
              numColumns={columnCount}
              keyExtractor={(evidence) => evidence.id}
              scrollResetKey={filterValue}
              onEndReached={query.loadNextPage}
              contentContainerStyle={styles.content}
              renderItem={({ item: evidence }) => (
                <View style={styles.cell}>
                  <EvidenceTile
                    evidence={evidence}
                    isChecked={checkedIds?.has(evidence.id)}
                    onPress={() => onPress(evidence.id)}
                  />
                </View>
              )}
            />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: 72 },
  cell: { padding: SPACING.xs },
});
