import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '@components/atoms/Card';

/** A card whose children are separated by dividers. For long lists, use ListGroupItem. */
export function ListGroup({ children, ...cardProps }) {
  return (
    <Card padded={false} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider bold /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
