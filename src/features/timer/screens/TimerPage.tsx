export function TimerPage() {
  return null;
}
