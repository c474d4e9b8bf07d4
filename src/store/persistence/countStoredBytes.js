/** Counts the bytes that `value` takes in storage, where redux-persist encodes it as JSON twice. */
export function countStoredBytes(value) {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}
