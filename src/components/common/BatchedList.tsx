import { useDeferredValue } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { layoutStyles } from '../../theme/layoutStyles';

const ROWS_PER_BATCH = 4;

/**
 * A virtualized list whose first rows render in interruptible slices after the screen around it,
 * and the others a few at a time. AppList mounts a screenful in one task.
 */
export function BatchedList<Item>(listProps: FlatListProps<Item>) {
  const isScreenMounted = useDeferredValue(true, false);
  return (
    isScreenMounted && (
      <FlatList
        contentContainerStyle={layoutStyles.listContent}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        {...listProps}
      />
    )
  );
}
