import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card whose children are separated by dividers. Each child supplies its vertical padding. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
