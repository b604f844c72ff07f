import * as catalog from './catalog';
import * as dashboard from './dashboard';
import * as devices from './devices';
import * as events from './events';
import * as points from './points';
import * as report from './report';
import * as schedule from './schedule';
import * as shell from './shell';
import * as wifi from './wifi';

/** Each scenario takes the driver of openPreview plus `captureScreen(name)`, from a fresh install. */
export const SCENARIOS = {
  ...devices,
  ...points,
  ...report,
  ...shell,
  ...dashboard,
  ...wifi,
  ...schedule,
  ...events,
  ...catalog,
};
