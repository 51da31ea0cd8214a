import React, {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { useStyles } from './styles';

/** One card that holds a whole list, with a divider between its rows. */
export const ListCard: React.FC<PropsWithChildren> = ({ children }) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, at) => (
            <Fragment key={row.key}>
              {at > 0 && <Divider inset />}
              {row}
            </Fragment>
          ))}
      </View>
    </Card>
  );
};
