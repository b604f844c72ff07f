import { convertBleError, createAdapterStateError } from './bleErrors';
import {
  connectPeripheral,
  discoverService,
  negotiateMtu,
  requestHighPriority,
  waitForBluetoothReady,
} from './bleSetup';
import { claimPeripheral } from './claimPeripheral';
import { createBleChannel } from './createBleChannel';
import { DeviceLinkError } from './DeviceLinkError';
import { CHARACTERISTIC_UUIDS } from './protocol';

/** Owns the Bluetooth connection to `bleId`. The link calls `close` before each `open`. */
export function createBleTransport({ bleManager, bleId }) {
  let subscriptions = [];
  let claim;
  let serviceUuid;
  let channel;

  async function setUpConnection(call, onDrop) {
    await waitForBluetoothReady(bleManager, call.signal);
    call.assertActive();
    const ownClaim = claimPeripheral(bleManager, bleId);
    claim = ownClaim;
    // Removing a subscription can still call its listener, which must not affect a later connection.
    const reportDrop = (error) => {
      if (claim === ownClaim) onDrop(convertBleError(error));
    };
    subscriptions.push(
      bleManager.onStateChange((state) => {
        if (state !== 'PoweredOn') reportDrop(createAdapterStateError(state));
      }),
    );

    await ownClaim.previousCancellation;
    await connectPeripheral({ bleManager, bleId, claim: ownClaim, call });
    call.assertActive();
    // Subscribed only now, because the event also fires for failed attempts and earlier cancels.
    subscriptions.push(bleManager.onDeviceDisconnected(bleId, reportDrop));

    const discoveredUuid = await discoverService(bleManager, bleId);
    call.assertActive();
    const mtu = await negotiateMtu(bleManager, bleId);
    call.assertActive();
    await requestHighPriority(bleManager, bleId);
    call.assertActive();
    serviceUuid = discoveredUuid;
    openChannel(mtu, reportDrop);
  }

  function openChannel(mtu, reportDrop) {
    const { request, response } = CHARACTERISTIC_UUIDS;
    const ownChannel = createBleChannel({
      mtu,
      writeValue: (value) =>
        bleManager.writeCharacteristicWithResponseForDevice(bleId, serviceUuid, request, value),
    });
    const handleEvent = (error, characteristic) => {
      if (error) reportDrop(error);
      else ownChannel.handleNotification(characteristic.value);
    };
    subscriptions.push(
      bleManager.monitorCharacteristicForDevice(bleId, serviceUuid, response, handleEvent),
    );
    channel = ownChannel;
  }

  async function openConnection(call, onDrop) {
    try {
      await setUpConnection(call, onDrop);
    } catch (error) {
      throw convertBleError(error);
    }
  }

  /** Reading the encrypted characteristic makes the system pair, with a dialog the first time. */
  async function pairDevice() {
    try {
      await bleManager.readCharacteristicForDevice(
        bleId,
        serviceUuid,
        CHARACTERISTIC_UUIDS.pairing,
      );
    } catch (error) {
      throw new DeviceLinkError(
        'pairingFailed',
        `Pairing failed with errorCode=${error.errorCode}`,
      );
    }
  }

  function closeConnection() {
    const closedClaim = claim;
    claim = undefined;
    channel = undefined;
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = [];
    closedClaim?.cancelConnection();
  }

  return {
    type: 'ble',
    openConnection,
    exchangeMessage: (message, call) => channel.exchangeMessage(message, call),
    pairDevice,
    closeConnection,
    getServiceUuid: () => serviceUuid,
  };
}
