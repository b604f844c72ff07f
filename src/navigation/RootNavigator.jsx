import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { ProductScreen } from '@screens/Catalog/ProductScreen';
import { WidgetEditorScreen } from '@screens/Dashboard/WidgetEditorScreen';
import { DeviceAddressScreen } from '@screens/Devices/DeviceAddressScreen';
import { DocumentViewerScreen } from '@screens/Documents/DocumentViewerScreen';
import { PointDetailScreen } from '@screens/Points/PointDetailScreen';
import { PointListScreen } from '@screens/Points/PointListScreen';
import { PhotoRecognitionScreen } from '@screens/Recognition/PhotoRecognitionScreen';
import { ReportScreen } from '@screens/Report/ReportScreen';
import { ScanScreen } from '@screens/Scan/ScanScreen';
import { DeviceDetailsScreen } from '@screens/Session/DeviceDetailsScreen';
import { WifiSetupScreen } from '@screens/Wifi/WifiSetupScreen';
import { ControllerTabs } from './ControllerTabs';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const theme = useTheme();
  return (
    <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="DeviceAddress" component={DeviceAddressScreen} />
        <Stack.Screen name="DeviceDetails" component={DeviceDetailsScreen} />
        <Stack.Screen name="PointList" component={PointListScreen} />
        <Stack.Screen name="PointDetail" component={PointDetailScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Controller" component={ControllerTabs} />
        <Stack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
        <Stack.Screen name="WifiSetup" component={WifiSetupScreen} />
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
        <Stack.Screen name="PhotoRecognition" component={PhotoRecognitionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
