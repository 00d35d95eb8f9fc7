import { shiftDays } from "../../../core/civil";
import { type Occurrence, occurrencesBetween } from "../../../core/events";
import type { CivilDate } from "../../../models/date";
import type { EventCategory, SavedEvent } from "../../../models/event";

/** An occurrence, or without an event the heading of a month. */
export type ListRow =
  Occurrence<SavedEvent> | { date: CivilDate; event?: undefined };

export type CategoryFilter = EventCategory | "all";

/** The 12 months from today, with a heading before each month's first row. */
export function listRows(
  events: SavedEvent[],
  filter: CategoryFilter,
  today: CivilDate,
): ListRow[] {
  const occurrences = occurrencesBetween(
    events.filter(({ category }) => filter === "all" || category === filter),
    today,
    shiftDays({ ...today, year: today.year + 1 }, -1),
  );
  return occurrences.flatMap((occurrence, index) => {
    const { date } = occurrence;
    const before = occurrences[index - 1]?.date;
    const sameMonth = before?.month === date.month && before.year === date.year;
    return sameMonth ? occurrence : [{ date }, occurrence];
  });
}
