import { CatalogScreen } from '@screens/Catalog/CatalogScreen';
import { DevicesScreen } from '@screens/Devices/DevicesScreen';
import { DownloadsScreen } from '@screens/Documents/DownloadsScreen';
import { SettingsScreen } from '@screens/Settings/SettingsScreen';
import { Tabs } from './Tabs';

const TABS = [
  { name: 'Devices', component: DevicesScreen, icon: 'access-point' },
  { name: 'Catalog', component: CatalogScreen, icon: 'book-open-variant' },
  { name: 'Downloads', component: DownloadsScreen, icon: 'tray-arrow-down' },
  { name: 'Settings', component: SettingsScreen, icon: 'cog-outline' },
];

export function HomeTabs() {
  return <Tabs tabs={TABS} />;
}
