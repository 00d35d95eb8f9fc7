export function StopwatchScreen() {
  return null;
}
