import { randomBytes } from 'node:crypto';

import { expect, it } from 'vitest';

import { createFragmentCodec, type Fragment } from '../../src/core/realtimeFragments.js';

/** Random text compresses little, so this needs three fragments. */
function createLargeMessage() {
  return randomBytes(14_000).toString('base64');
}

function decodeFragments(fragments: Fragment[]) {
  const codec = createFragmentCodec<string>();
  return fragments.flatMap((fragment) => codec.decodeFragment(fragment) ?? []);
}

it('reassembles the interleaved fragments of two senders', () => {
  const messages = [createLargeMessage(), createLargeMessage()];
  const fragments = messages
    .flatMap((message) => createFragmentCodec().encodeMessage(message))
    .toSorted((first, second) => first.offset - second.offset);

  expect(decodeFragments(fragments)).toEqual(messages);
});

it.each([0, 1, 2])('drops only the message whose fragment %i is lost', (lostIndex) => {
  const codec = createFragmentCodec();
  const fragments = [createLargeMessage(), 'next'].flatMap(codec.encodeMessage);

  expect(decodeFragments(fragments.toSpliced(lostIndex, 1))).toEqual(['next']);
});
