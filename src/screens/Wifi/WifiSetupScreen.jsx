export function WifiSetupScreen() {
  return null;
}
