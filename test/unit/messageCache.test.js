import * as fc from "fast-check";

import { hasMissingMessages, insertMessage } from "@/store/messageCache";

function buildPages(sequences, nextCursor = null) {
  return [{ items: sequences.map((sequence) => ({ sequence })), nextCursor }];
}

test("messages that arrive in any order, with repeats, are cached once and newest first", () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 12 })), (sequences) => {
    const pages = buildPages([]);

    for (const sequence of sequences) insertMessage(pages, { sequence });

    expect(pages).toEqual(buildPages([...new Set(sequences)].sort((left, right) => right - left)));
  });

  fc.assert(property, { seed: 1 });
});

test("a message of an earlier page is not added to the newest page", () => {
  const pages = buildPages([9, 8], "cursor");

  insertMessage(pages, { sequence: 3 });

  expect(pages).toEqual(buildPages([9, 8], "cursor"));
});

test.each([
  { sequences: [], lastSequence: 0, expected: false },
  { sequences: [], lastSequence: 1, expected: true },
  { sequences: [2, 1], lastSequence: 1, expected: false },
  { sequences: [2], lastSequence: 2, expected: true },
  { sequences: [9, 8], nextCursor: "cursor", lastSequence: 9, expected: false },
  { sequences: [9, 8], nextCursor: "cursor", lastSequence: 10, expected: true },
  { sequences: [9, 7], nextCursor: "cursor", lastSequence: 9, expected: true },
])(
  "hasMissingMessages is $expected for $sequences up to $lastSequence",
  ({ sequences, nextCursor, lastSequence, expected }) => {
    expect(hasMissingMessages(buildPages(sequences, nextCursor), lastSequence)).toBe(expected);
  },
);
