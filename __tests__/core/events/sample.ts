/** A stored event. The date is day/month/year, as lunar dates are written. */
export function eventOn(calendarKind, written, changes = {}) {
  const [day, month, year] = written.split("/").map(Number);
  return {
    id: `${calendarKind}-${day}-${month}-${year}`,
    title: `Giỗ ${day}/${month}`,
    category: "family",
    color: "#4355B9",
    icon: "candle",
    calendarKind,
    day,
    month,
    year,
    isLeapMonth: false,
    yearly: true,
    reminderDays: [],
    important: false,
    createdAt: "2026-01-01T00:00:00.000Z",
    ...changes,
  };
}
