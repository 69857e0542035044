// react-native-web draws a list's next rows in idle time, with no deadline. A busy Chromium
// can withhold that until its next frame, which a list waiting for rows never asks for.
const WITHIN_MS = 100;

const whenIdle = window.requestIdleCallback;
if (whenIdle) {
  window.requestIdleCallback = (task, options) =>
    whenIdle(task, {timeout: WITHIN_MS, ...options});
}
