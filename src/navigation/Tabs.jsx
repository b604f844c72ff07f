import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@components/organisms/TabBar';

const Tab = createBottomTabNavigator();

/** A tab navigator over `tabs`, each `{ name, component, icon }`. Every tab receives `params`. */
export function Tabs({ tabs, params, backBehavior }) {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      backBehavior={backBehavior}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          initialParams={params}
          options={{ icon, title: t(`tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}
