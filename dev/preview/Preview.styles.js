import { StyleSheet } from 'react-native';
import { darkColors } from '@themes/tokens';

export const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: '#1B2433' },
  wideRoot: { flexDirection: 'row', justifyContent: 'center', gap: 24, padding: 16 },
  fill: { flex: 1 },
  phoneFrame: { width: 390, maxHeight: 844, overflow: 'hidden', borderRadius: 24 },
  panel: { flex: 1, maxWidth: 640 },
  panelContent: { gap: 10, padding: 12 },
  panelToggle: { alignItems: 'center', padding: 8 },
  heading: { marginTop: 10, fontSize: 15, fontWeight: '700', color: darkColors.text },
  name: { fontSize: 13, fontWeight: '600', color: darkColors.text },
  note: { fontSize: 12, color: darkColors.textSecondary },
  entry: { gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: '#2E3B52',
  },
  activeButton: { backgroundColor: '#2563B0' },
  buttonText: { fontSize: 12, color: darkColors.text },
});
