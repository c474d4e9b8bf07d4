// A suffix harmonises with the last spoken word: 15:00 is "on beşe" and 15:30 is "on beş otuza".
const DATIVE_SUFFIXES = {
  0: "a",
  1: "e",
  2: "ye",
  3: "e",
  4: "e",
  5: "e",
  6: "ya",
  7: "ye",
  8: "e",
  9: "a",
  10: "a",
  20: "ye",
  30: "a",
  40: "a",
  50: "ye",
};

/** Puts an "HH:mm" `time` in the dative case, which "kadar" (until) requires. */
export function addDativeSuffix(time) {
  const [hours, minutes] = time.split(":").map(Number);
  const lastNumber = minutes || hours;

  return `${time}’${DATIVE_SUFFIXES[lastNumber % 10 || lastNumber]}`;
}
