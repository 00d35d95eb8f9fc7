import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import {
  type CivilMonth,
  daysBetween,
  monthLength,
  shiftDays,
  weekdayOf,
  weeksOf,
} from "../../../core/civil";
import { occurrencesBetween } from "../../../core/events";
import type { CivilDate } from "../../../models/date";
import type { SavedEvent } from "../../../models/event";
import { solarText } from "../../../ui/dates";
import { space, useAppTheme } from "../../../ui/theme";
import { DayCell } from "./DayCell";
import { GRID_TEXT_SCALE } from "./DayMarks";

interface Props extends CivilMonth {
  weekStart: number;
  today: CivilDate;
  events: SavedEvent[];
  onOpenDay: (date: CivilDate) => void;
}

/** Weeks grow to fill a tall screen, up to this height. */
const TALLEST_WEEK = 72;

export const MonthGrid = memo(function MonthGridView({
  year,
  month,
  weekStart,
  today,
  events,
  onOpenDay,
}: Props) {
  const { colors } = useAppTheme();
  const first = { year, month, day: 1 };
  const occurrences = occurrencesBetween(events, first, {
    ...first,
    day: monthLength(year, month),
  });
  const weeks = weeksOf(first, weekStart);
  const weekdays = weeks[0].map((_, column) =>
    solarText(
      shiftDays(first, weekStart + column - weekdayOf(first)),
      "weekdayShort",
    ),
  );

  return (
    <View
      style={[styles.grid, { maxHeight: (weeks.length + 0.5) * TALLEST_WEEK }]}
      testID="month-grid"
    >
      <View aria-hidden style={styles.weekdays} testID="month-weekdays">
        {weekdays.map((name) => (
          <Text
            key={name}
            variant="labelMedium"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            style={[styles.weekday, { color: colors.onSurfaceVariant }]}
          >
            {name}
          </Text>
        ))}
      </View>
      {/* Keyed by place, so that a change of month reuses the cells. */}
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (
            <View key={column} style={styles.place}>
              {date && (
                <DayCell
                  date={date}
                  isToday={daysBetween(date, today) === 0}
                  events={occurrences
                    .filter((each) => each.date.day === date.day)
                    .map((each) => each.event)}
                  onPress={onOpenDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  weekdays: { flexDirection: "row" },
  week: { flexDirection: "row", flexGrow: 1 },
  weekday: { flex: 1, textAlign: "center", paddingBottom: space.xs },
  place: { flex: 1 },
});
