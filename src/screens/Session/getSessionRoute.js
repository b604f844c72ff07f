import { hasCapability } from '@manufacturer/models';

/** The arguments of `navigation.navigate` for the first screen of `device`. */
export function getSessionRoute(device) {
  return [
    hasCapability(device.model, 'points') ? 'PointList' : 'Controller',
    { deviceId: device.id },
  ];
}
