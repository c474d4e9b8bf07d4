import { logger as loggerFactory, mapConsoleTransport } from "react-native-logs";

/** Never pass a token, a sign-in code or text that a user wrote. */
export const logger = loggerFactory.createLogger({
  severity: __DEV__ ? "debug" : "warn",
  transport: mapConsoleTransport,
});
