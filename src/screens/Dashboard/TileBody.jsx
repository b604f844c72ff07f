import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { useStyles } from './WidgetCard.styles';
import { WidgetValue } from './WidgetValue';

/** The appearance of a tile whose live value is not zero. */
const ACTIVE_APPEARANCES = {
  binary: { icon: 'power', tone: 'success' },
  alarmCount: { icon: 'bell-ring', tone: 'error', color: 'error' },
};
const INACTIVE_ICONS = { binary: 'power', alarmCount: 'bell-outline' };

/** The body of a value, binary or alarm count widget. */
export function TileBody({ widget: { type }, value, status, text, unit, textColor }) {
  const styles = useStyles();
  const activeAppearance = status === 'live' && value !== 0 ? ACTIVE_APPEARANCES[type] : undefined;
  const {
    icon = INACTIVE_ICONS[type],
    tone = 'neutral',
    color = textColor,
  } = activeAppearance ?? {};
  return (
    <Row gap="xs" style={styles.tile}>
      <WidgetValue value={text} unit={unit} color={color} style={styles.fill} />
      {icon ? <IconTile round icon={icon} tone={tone} size={36} /> : null}
    </Row>
  );
}
