const IGNORED_MESSAGES = [
  // Chromium logs every refused or failed request, including those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^WebSocket is already in CLOSING or CLOSED state/,
  // Notices of libraries that concern only the browser.
  /^\[expo-notifications\] Listening to push token changes/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Appends the uncaught errors, console errors and console warnings of `context` to `problems`. */
export function recordConsoleProblems(context, problems) {
  context.on("weberror", (webError) => problems.push(webError.error().stack));
  context.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isIgnored) problems.push(message.text());
  });
}
