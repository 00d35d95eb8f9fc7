import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { festivalOf, isHoangDao, isImportantDay } from "../../../core/almanac";
import { dateKey } from "../../../core/civil";
import { isQuarter, phaseOf, toLunar } from "../../../core/lunar";
import type { CivilDate } from "../../../models/date";
import type { SavedEvent } from "../../../models/event";
import { lunarText, solarText } from "../../../ui/dates";
import { corner, space, useAppTheme } from "../../../ui/theme";
import { DOT_SIZE, EventDot, GRID_TEXT_SCALE, LunarMark } from "./DayMarks";
import { MoonGlyph } from "./MoonGlyph";

interface Props {
  date: CivilDate;
  isToday: boolean;
  events: SavedEvent[];
  onPress: (date: CivilDate) => void;
}

const MAX_DOTS = 3;

export function DayCell({ date, isToday, events, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const lunar = toLunar(date);
  const phase = phaseOf(date);
  const festival = festivalOf(date);
  const hoangDao = isHoangDao(date);
  const label = [
    isToday && t("calendar.today"),
    solarText(date),
    t("calendar.lunarDate", { date: lunarText(lunar) }),
    festival && t(`calendar.festival.${festival}`),
    hoangDao && t("calendar.legend.hoangDao"),
    isQuarter(phase) && t(`calendar.phase.${phase}`),
    events.length > 0 && t("events.onDay", { total: events.length }),
  ];
  const first = `1/${lunar.month}`;
  const opening = lunar.leap ? t("calendar.leapCell", { date: first }) : first;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        { borderColor: colors.background },
        hoangDao && { backgroundColor: colors.successContainer },
      ]}
      testID={`day-${dateKey(date)}`}
    >
      <>
        <View
          style={[styles.solar, isToday && { backgroundColor: colors.primary }]}
        >
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            style={isToday && { color: colors.onPrimary }}
          >
            {date.day}
          </Text>
        </View>
        <LunarMark important={isImportantDay(date)}>
          {lunar.day === 1 ? opening : String(lunar.day)}
        </LunarMark>
        <View style={styles.dots}>
          {events.slice(0, MAX_DOTS).map(({ id, color }) => (
            <EventDot key={id} color={color} />
          ))}
        </View>
        {isQuarter(phase) && (
          <View style={styles.moon}>
            <MoonGlyph phase={phase} size={11} />
          </View>
        )}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    // A border sets the tints apart, where a gap would shrink the target.
    borderWidth: 1,
    borderRadius: corner.sm,
    paddingTop: space.xs,
    paddingBottom: 2,
  },
  solar: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.full,
  },
  dots: { flexDirection: "row", gap: 2, height: DOT_SIZE, marginTop: 2 },
  moon: { position: "absolute", top: 2, right: 2 },
});
