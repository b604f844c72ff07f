import { createReassembler, splitMessage } from '@services/deviceLink/fragments';
import { encodeUtf8 } from '@services/deviceLink/messages';
import { MAX_MESSAGE_BYTES } from '@services/deviceLink/protocol';

/** The device's side of one Bluetooth connection. A new connection starts with no state. */
export function createGattServer(device) {
  let reassembler;
  let lastTransfer;

  /** Accepts one written fragment, and returns the fragments to notify in response. */
  function handleWrite(fragment, { mtu, isEncrypted }) {
    const [transferId, fragmentIndex] = fragment;
    if (fragmentIndex === 0) reassembler = createReassembler(transferId);
    const requestBytes = reassembler?.addFragment(fragment) && reassembler.getMessageBytes();
    if (!requestBytes || requestBytes.length > MAX_MESSAGE_BYTES.ble) return [];
    reassembler = undefined;

    const request = new TextDecoder().decode(requestBytes);
    if (lastTransfer?.transferId !== transferId || lastTransfer.request !== request) {
      const response = device.handleMessage(request, { transport: 'ble', isEncrypted });
      const fragments = splitMessage(encodeUtf8(response), { transferId, mtu });
      lastTransfer = { transferId, request, fragments };
    }
    return lastTransfer.fragments;
  }

  return { handleWrite };
}
