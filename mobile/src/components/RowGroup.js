import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card.js';
import Divider from './Divider.js';

/** A card of rows with dividers between them. */
export default function RowGroup({ children, ...cardProps }) {
  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 0 } });
