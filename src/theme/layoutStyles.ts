import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './dimensions';

/** Lets the last row scroll clear of the add button and the snackbar. */
const LIST_END_PADDING = 112;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  spacedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stack: { gap: SPACING.md },
  centeredText: { textAlign: 'center' },
  readableWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { padding: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.md },
  listContent: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: LIST_END_PADDING,
  },
  /** Search and filter controls that stay above a list. */
  listToolbar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    gap: SPACING.sm,
  },
  listHeader: { gap: SPACING.md, marginTop: SPACING.xs, marginBottom: SPACING.md },
  listItem: { marginBottom: SPACING.sm },
});
