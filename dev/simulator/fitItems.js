import { encodeUtf8 } from '@services/deviceLink/messages';
import { MAX_MESSAGE_BYTES } from '@services/deviceLink/protocol';

/** Room for a response's id and for the properties that surround its list. */
const ENVELOPE_BYTES = 200;

/** Returns the leading `items` that fit in one response on `transport`. */
export function fitItems(items, transport) {
  let remainingBytes = MAX_MESSAGE_BYTES[transport] - ENVELOPE_BYTES;
  const overflowIndex = items.findIndex((item) => {
    remainingBytes -= encodeUtf8(JSON.stringify(item)).length + 1;
    return remainingBytes < 0;
  });
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}
