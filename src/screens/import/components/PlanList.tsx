import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { BatchedList } from '../../../components/common/BatchedList';
import type { ResolvedPlan } from '../../../domain/csv/resolveConflicts';
import { type PlanSection, useImportWizardStore } from '../../../store/useImportWizardStore';
import { RADIUS, SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { createThemedStyles } from '../../../theme/themedStyles';
import { PlanEntryContent } from './PlanEntryContent';
import { createPlanListItems, type PlanListItem } from './planListItems';
import { PlanSectionHeader } from './PlanSectionHeader';

interface PlanListProps {
  plan: ResolvedPlan;
  sections: readonly PlanSection[];
  header: ReactNode;
  footer: ReactNode;
}

/** The entries of a plan. Each draws its own part of the section's card, so that the list can be virtualized. */
export function PlanList({ plan, sections, header, footer }: PlanListProps) {
  const styles = useStyles();
  const focusedSection = useImportWizardStore((state) => state.focusedSection);
  const items = useMemo(
    () => createPlanListItems(plan, sections, focusedSection),
    [plan, sections, focusedSection],
  );

  function renderItem({ item }: { item: PlanListItem }) {
    if (item.kind === 'heading') {
      return <PlanSectionHeader heading={item} plan={plan} isFocused={focusedSection !== null} />;
    }
    return (
      <View style={[styles.entry, item.isFirst && styles.first, item.isLast && styles.last]}>
        <View style={[styles.content, !item.isFirst && styles.separator]}>
          <PlanEntryContent entry={item.entry} />
        </View>
      </View>
    );
  }

  return (
    <BatchedList
      // A new key starts the list at the top.
      key={focusedSection}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<View style={layoutStyles.stack}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: {
    paddingHorizontal: SPACING.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { paddingVertical: SPACING.md, gap: 2 },
  separator: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { paddingTop: SPACING.lg },
}));
