import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from './appTheme';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
  ),
};

/** `appearance` is system, light or dark. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
