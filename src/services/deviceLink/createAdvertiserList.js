import { parseAdvertisement } from '@manufacturer/advertisement';
import { shallow } from 'zustand/vanilla/shallow';

const ADVERTISER_EXPIRY_MS = 10_000;
const LISTED_STATUSES = ['supported', 'unsupported'];
const WEAKEST_RSSI = -127;

/** Accumulates scan results. They are parsed when the list is read, not at the radio's rate. */
export function createAdvertiserList() {
  const advertisers = new Map();
  // A Map keeps insertion order, so a device stays at the position where it was first listed.
  const listedDevices = new Map();
  let devices = [];

  /** One result can lack either packet or the signal strength, so results are merged by id. */
  function addScanResult({ id, rssi, serviceUUIDs, serviceData }) {
    const previous = advertisers.get(id);
    advertisers.set(id, {
      serviceUUIDs: serviceUUIDs?.length ? serviceUUIDs : previous?.serviceUUIDs,
      serviceData: { ...previous?.serviceData, ...serviceData },
      // iOS reports 127 when it has no measurement.
      rssi: rssi < 0 ? rssi : (previous?.rssi ?? WEAKEST_RSSI),
      lastSeenAt: Date.now(),
    });
  }

  function updateListing(bleId, advertiser) {
    const device = { bleId, rssi: advertiser.rssi, ...parseAdvertisement(advertiser) };
    if (!LISTED_STATUSES.includes(device.supportStatus)) listedDevices.delete(bleId);
    else if (!shallow(device, listedDevices.get(bleId))) listedDevices.set(bleId, device);
  }

  /** Returns the same array, and the same entries, for as long as they are unchanged. */
  function listDevices() {
    for (const [bleId, advertiser] of advertisers) {
      if (Date.now() - advertiser.lastSeenAt < ADVERTISER_EXPIRY_MS) {
        updateListing(bleId, advertiser);
      } else {
        advertisers.delete(bleId);
        listedDevices.delete(bleId);
      }
    }
    const currentDevices = [...listedDevices.values()];
    if (!shallow(currentDevices, devices)) devices = currentDevices;
    return devices;
  }

  function clearDevices() {
    advertisers.clear();
    listedDevices.clear();
  }

  return { addScanResult, listDevices, clearDevices };
}
