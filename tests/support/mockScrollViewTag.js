import { ScrollView } from 'react-native';

// React Native's ScrollView mock has no native tag, and Reanimated warns when it cannot follow the
// scroll offset. Import this file in a test that opens the dashboard's edit mode.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);
