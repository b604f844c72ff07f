import { fromByteArray, toByteArray } from 'base64-js';
import { convertBleError } from './bleErrors';
import { DeviceLinkError } from './DeviceLinkError';
import { createReassembler, splitMessage } from './fragments';
import { encodeUtf8 } from './messages';
import { MAX_MESSAGE_BYTES, RETRANSMISSION_DELAY_MS } from './protocol';

const TRANSFER_ID_COUNT = 256;

function decodeMessage(bytes) {
  if (bytes.length > MAX_MESSAGE_BYTES.ble) {
    throw new DeviceLinkError('invalidResponse', `The response has byteCount=${bytes.length}`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DeviceLinkError('invalidResponse', 'The response is not valid UTF-8');
  }
}

/** Fragments, reassembles and retransmits the messages of one Bluetooth connection. */
export function createBleChannel({ mtu, writeValue }) {
  let nextTransferId = 0;
  let lastWrite;
  let receiveFragment;

  function runTransfer(fragments, reassembler, call) {
    return new Promise((resolve, reject) => {
      let timer;
      let isWriting = false;
      const isFinished = () => call.signal.aborted || reassembler.getMessageBytes() !== undefined;

      function restartTimer() {
        clearTimeout(timer);
        if (isWriting || isFinished()) return;
        timer = setTimeout(() => writeFragments().catch(reject), RETRANSMISSION_DELAY_MS);
      }

      async function writeFragments() {
        isWriting = true;
        // iOS resolves overlapping writes together, and the previous transfer may have left one.
        await Promise.allSettled([lastWrite]);
        for (const fragment of fragments) {
          if (isFinished()) return;
          call.assertActive();
          lastWrite = writeValue(fromByteArray(fragment));
          await lastWrite;
        }
        isWriting = false;
        restartTimer();
      }

      receiveFragment = (fragment) => {
        if (!reassembler.addFragment(fragment)) return;
        restartTimer();
        if (reassembler.getMessageBytes()) resolve(reassembler.getMessageBytes());
      };
      call.signal.addEventListener('abort', () => clearTimeout(timer));
      writeFragments().catch(reject);
    });
  }

  async function exchangeMessage(message, call) {
    const messageBytes = encodeUtf8(message);
    if (messageBytes.length > MAX_MESSAGE_BYTES.ble) {
      const description = `The request has byteCount=${messageBytes.length}`;
      throw new DeviceLinkError('rejected', description, { deviceCode: 'invalidParams' });
    }
    const transferId = nextTransferId;
    nextTransferId = (nextTransferId + 1) % TRANSFER_ID_COUNT;
    const fragments = splitMessage(messageBytes, { transferId, mtu });
    try {
      return decodeMessage(await runTransfer(fragments, createReassembler(transferId), call));
    } catch (error) {
      throw convertBleError(error);
    }
  }

  function handleNotification(base64Value) {
    // toByteArray throws on any other length.
    if (base64Value?.length % 4 === 0) receiveFragment?.(toByteArray(base64Value));
  }

  return { exchangeMessage, handleNotification };
}
