import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { dateKey, shiftDays } from "../../../core/civil";
import { nextOccurrence } from "../../../core/events";
import type { CivilDate } from "../../../models/date";
import { REMINDER_DAYS, type SavedEvent } from "../../../models/event";
import { solarText } from "../../../ui/dates";
import { space, useAppTheme } from "../../../ui/theme";
import { EventRow } from "./EventRow";

interface Props {
  event: SavedEvent;
  date: CivilDate;
  onEdit: (eventId: string) => void;
}

interface DateLinesProps extends Omit<Props, "onEdit"> {
  following?: boolean;
}

function DateLines({ event, date, following }: DateLinesProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const quiet = { color: colors.onSurfaceVariant };
  const text = solarText(date, "medium");
  const dates = REMINDER_DAYS.filter((days) =>
    event.reminderDays.includes(days),
  )
    .map((days) => solarText(shiftDays(date, -days), "dayMonth"))
    .join(", ");
  return (
    <View style={styles.lines}>
      {following ? (
        <Text variant="bodyMedium" style={quiet}>
          {t("events.following", { date: text })}
        </Text>
      ) : (
        <Text variant="titleSmall" style={{ color: colors.primary }}>
          {text}
        </Text>
      )}
      {dates !== "" && (
        <Text variant="bodySmall" style={quiet}>
          {t("events.remindOn", { dates })}
        </Text>
      )}
    </View>
  );
}

/** A row of the event list. A yearly event also shows its following date. */
export const OccurrenceRow = memo(function OccurrenceRowView({
  event,
  date,
  onEdit,
}: Props) {
  const following = nextOccurrence(event, shiftDays(date, 1));
  return (
    <EventRow
      event={event}
      onEdit={onEdit}
      testID={`occurrence-${dateKey(date)}`}
    >
      <DateLines event={event} date={date} />
      {following && <DateLines following event={event} date={following.date} />}
    </EventRow>
  );
});

const styles = StyleSheet.create({ lines: { marginTop: space.xs } });
