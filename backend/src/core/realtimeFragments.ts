import { randomUUID } from 'node:crypto';
import { deflateSync, inflateSync } from 'node:zlib';

// The adapter sends a message of over 8 KB through a table, where a later, smaller one overtakes it.
const MAX_FRAGMENT_LENGTH = 7500;

/** One NOTIFY's part of a compressed message. */
export interface Fragment {
  senderId: string;
  offset: number;
  totalLength: number;
  text: string;
}

interface FragmentCodec<Message> {
  encodeMessage(message: Message): Fragment[];
  /** Returns the message that `fragment` completes, if any. A lost fragment drops its message. */
  decodeFragment(fragment: Fragment): Message | undefined;
}

/** A job's offers differ in a few fields only, so hundreds compress into two or three fragments. */
export function createFragmentCodec<Message>(): FragmentCodec<Message> {
  const ownSenderId = randomUUID();
  const partialTextBySenderId = new Map<string, string>();

  return {
    encodeMessage(message) {
      const fullText = deflateSync(JSON.stringify(message)).toString('base64');
      const fragments = [];
      for (let offset = 0; offset < fullText.length; offset += MAX_FRAGMENT_LENGTH) {
        const text = fullText.slice(offset, offset + MAX_FRAGMENT_LENGTH);
        fragments.push({ senderId: ownSenderId, offset, totalLength: fullText.length, text });
      }
      return fragments;
    },

    decodeFragment({ senderId, offset, totalLength, text }) {
      const earlierText = offset === 0 ? '' : partialTextBySenderId.get(senderId);
      partialTextBySenderId.delete(senderId);
      if (earlierText?.length !== offset) {
        return undefined;
      }
      const receivedText = earlierText + text;
      if (receivedText.length < totalLength) {
        partialTextBySenderId.set(senderId, receivedText);
        return undefined;
      }
      return JSON.parse(inflateSync(Buffer.from(receivedText, 'base64')).toString()) as Message;
    },
  };
}
