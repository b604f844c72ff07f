import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { createRepositories } from '@repositories/createRepositories';
import { createAirHandlerPoints } from './samplePoints';
import { BOILER_ROOM_WIDGETS, METER_WIDGETS } from './sampleWidgets';
import { saveSampleDevice } from './saveSampleDevice';

const HOUR_MS = 3_600_000;

const SAMPLE_DEVICES = {
  airHandler: { name: 'AHU 1 panel', unseenMs: HOUR_MS / 15 },
  boilerRoom: { name: 'Boiler room', unseenMs: HOUR_MS / 3 },
  chillers: { name: 'Roof chillers', unseenMs: 3 * HOUR_MS },
  meter: { name: 'Main meter', unseenMs: 26 * HOUR_MS },
};

/** Stores the records of a site under commissioning. Resolves to the device ids by sample name. */
export async function loadSampleRecords({ services, site }) {
  const repositories = createRepositories(services);
  const deviceIds = {};
  for (const [index, [sampleName, { name, unseenMs }]] of Object.entries(
    SAMPLE_DEVICES,
  ).entries()) {
    const overrides = { name, lastSeenAt: Date.now() - unseenMs, createdAt: index };
    deviceIds[sampleName] = await saveSampleDevice(
      repositories,
      site.getDevice(SAMPLE_SERIALS[sampleName]),
      overrides,
    );
  }
  await repositories.points.updateRecord(deviceIds.airHandler, createAirHandlerPoints);
  await repositories.widgets.updateRecord(deviceIds.boilerRoom, () => BOILER_ROOM_WIDGETS);
  await repositories.widgets.updateRecord(deviceIds.meter, () => METER_WIDGETS);
  return deviceIds;
}
