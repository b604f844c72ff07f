export const DEFAULT_PORT = 80;
export const MAX_ACTIVE_SESSIONS = 4;

export function getDefaultDeviceName({ model, serial }) {
  return `${model} ${serial}`;
}

export function formatAddress({ ip, port }) {
  return port === DEFAULT_PORT ? ip : `${ip}:${port}`;
}

export function getDeviceIcon({ kind, model }) {
  if (kind === 'ioModule') return 'developer-board';
  return model?.startsWith('FE-') ? 'flash-outline' : 'server';
}

export const TRANSPORT_ICONS = { ble: 'bluetooth', ip: 'lan' };
