import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { useDialogs } from '@hooks/useDialogs';
import { getSessionRoute } from '@screens/Session/getSessionRoute';
import { DeviceCard } from './DeviceCard';
import { useStyles } from './DevicesScreen.styles';
import { useDeleteDevice } from './useDeleteDevice';

/** A device with its actions, which a swipe, a long press and a screen reader all reach. */
export const DeviceRow = memo(function DeviceRow({ device, onRename }) {
  const { t } = useTranslation('devices');
  const styles = useStyles();
  const navigation = useNavigation();
  const { askQuestion } = useDialogs();
  const confirmAndDelete = useDeleteDevice();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const actions = [
    { name: 'rename', label: t('rename.action'), icon: 'pencil-outline', tone: 'primary' },
    { name: 'delete', label: t('common:delete'), icon: 'trash-can-outline', tone: 'error' },
  ];

  function runAction(name) {
    if (isSwiped) swipeableRef.current.close();
    if (name === 'rename') onRename(device);
    if (name === 'delete') confirmAndDelete(device);
  }

  async function openMenu() {
    const items = actions.map(({ name, label, icon, tone }) => ({
      value: name,
      title: label,
      icon,
      tone,
    }));
    runAction(await askQuestion({ title: device.name, items }));
  }

  function renderSwipeActions() {
    return (
      <Row align="stretch" aria-hidden={!isSwiped} style={styles.swipeActions}>
        {actions.map(({ name, label, icon, tone }) => (
          <TouchableRipple
            key={name}
            borderless
            role="button"
            tabIndex={isSwiped ? 0 : -1}
            onPress={() => runAction(name)}
            style={[styles.swipeAction, styles[`${tone}SwipeAction`]]}
          >
            <>
              <AppIcon name={icon} size={24} color={tone} />
              <AppText variant="badge" color={tone}>
                {label}
              </AppText>
            </>
          </TouchableRipple>
        ))}
      </Row>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={styles.row}
      overshootRight={false}
      renderRightActions={renderSwipeActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <DeviceCard
        device={device}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
        onPress={() => !isSwiped && navigation.navigate(...getSessionRoute(device))}
        onLongPress={() => !isSwiped && openMenu()}
      />
    </ReanimatedSwipeable>
  );
});
