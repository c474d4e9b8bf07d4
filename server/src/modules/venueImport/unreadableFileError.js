/** A venue file that cannot be imported at all. The message tells the operator what to change. */
export class UnreadableFileError extends Error {
  name = "UnreadableFileError";
}
