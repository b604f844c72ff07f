import catalog from './fr/catalog.json';
import common from './fr/common.json';
import connection from './fr/connection.json';
import dashboard from './fr/dashboard.json';
import devices from './fr/devices.json';
import documents from './fr/documents.json';
import errors from './fr/errors.json';
import events from './fr/events.json';
import forcing from './fr/forcing.json';
import points from './fr/points.json';
import recognition from './fr/recognition.json';
import report from './fr/report.json';
import schedule from './fr/schedule.json';
import settings from './fr/settings.json';
import wifi from './fr/wifi.json';

export const translations = {
  catalog,
  common,
  connection,
  dashboard,
  devices,
  documents,
  errors,
  events,
  forcing,
  points,
  recognition,
  report,
  schedule,
  settings,
  wifi,
};
