import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: require('@assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('@assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semiBold]: require('@assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('@assets/fonts/Inter-Bold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};
