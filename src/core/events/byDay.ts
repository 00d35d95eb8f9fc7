// Grouping by day leaves at most a year's days to sort, however many events.

export function addToDay<T>(days: Map<number, T[]>, day: number, item: T) {
  const items = days.get(day);
  if (items) {
    items.push(item);
  } else {
    days.set(day, [item]);
  }
}

export function inDayOrder<T>(days: Map<number, T[]>): [number, T[]][] {
  return Array.from(days).sort((a, b) => a[0] - b[0]);
}
