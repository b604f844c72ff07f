import { useConnectOnOpen } from '@hooks/useConnectOnOpen';
import { useDevice } from '@hooks/useDevices';
import { hasCapability } from '@manufacturer/models';
import { DashboardScreen } from '@screens/Dashboard/DashboardScreen';
import { EventLogScreen } from '@screens/Events/EventLogScreen';
import { ScheduleScreen } from '@screens/Schedule/ScheduleScreen';
import { Tabs } from './Tabs';

const TABS = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    icon: 'view-dashboard-outline',
    capability: 'variables',
  },
  { name: 'Schedule', component: ScheduleScreen, icon: 'calendar-clock', capability: 'schedule' },
  { name: 'Events', component: EventLogScreen, icon: 'bell-outline', capability: 'events' },
];

export function ControllerTabs({ route }) {
  const { deviceId } = route.params;
  const { model } = useDevice(deviceId);
  useConnectOnOpen(deviceId);
  const tabs = TABS.filter(({ capability }) => hasCapability(model, capability));
  return <Tabs tabs={tabs} params={{ deviceId }} backBehavior="none" />;
}
