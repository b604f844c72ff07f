import catalog from './en/catalog.json';
import common from './en/common.json';
import connection from './en/connection.json';
import dashboard from './en/dashboard.json';
import devices from './en/devices.json';
import documents from './en/documents.json';
import errors from './en/errors.json';
import events from './en/events.json';
import forcing from './en/forcing.json';
import points from './en/points.json';
import recognition from './en/recognition.json';
import report from './en/report.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import wifi from './en/wifi.json';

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
