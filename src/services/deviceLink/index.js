export { createBleTransport } from './createBleTransport';
export { createDeviceLink } from './createDeviceLink';
export { createHttpTransport } from './createHttpTransport';
export { createScanner } from './createScanner';
export { DeviceLinkError } from './DeviceLinkError';
