import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { spacing } from '@themes/tokens';

/**
 * A row of a ListGroup. `left` replaces the icon tile, `badge` follows the title, `children` go
 * below the description, and `right` replaces the chevron of a pressable row.
 */
export function ListRow({
  icon,
  tone,
  left,
  title,
  badge,
  description,
  right,
  onPress,
  children,
  ...rowProps
}) {
  const content = (
    <Row gap="md" style={styles.row}>
      {left ?? (icon ? <IconTile icon={icon} tone={tone} /> : null)}
      <Stack fill style={styles.text}>
        <Row wrap style={styles.titleRow}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          {badge}
        </Row>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
        {children}
      </Stack>
      {right === undefined && onPress ? <AppIcon name="chevron-right" size={22} /> : right}
    </Row>
  );
  if (!onPress) return <View {...rowProps}>{content}</View>;
  return (
    <TouchableRipple role="button" onPress={onPress} {...rowProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { gap: 2 },
  titleRow: { rowGap: 2 },
  title: { flexShrink: 1 },
});
