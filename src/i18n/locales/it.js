import catalog from './it/catalog.json';
import common from './it/common.json';
import connection from './it/connection.json';
import dashboard from './it/dashboard.json';
import devices from './it/devices.json';
import documents from './it/documents.json';
import errors from './it/errors.json';
import events from './it/events.json';
import forcing from './it/forcing.json';
import points from './it/points.json';
import recognition from './it/recognition.json';
import report from './it/report.json';
import schedule from './it/schedule.json';
import settings from './it/settings.json';
import wifi from './it/wifi.json';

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
