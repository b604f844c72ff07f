import { View } from 'react-native';
import { createUseStyles } from '@themes/createUseStyles';
import { radius } from '@themes/tokens';

/** One slice of a ListGroup-like card, for the rows of a virtualized list. */
export function ListGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createUseStyles((colors) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
}));
