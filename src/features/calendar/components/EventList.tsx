import type { ListRenderItemInfo } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { eventsAtom } from "../../../atoms/events";
import { dateKey } from "../../../core/civil";
import type { CivilDate } from "../../../models/date";
import { EVENT_CATEGORIES } from "../../../models/event";
import { ActionButton } from "../../../ui/components/ActionButton";
import { EmptyState } from "../../../ui/components/EmptyState";
import { ListWithAdd } from "../../../ui/components/ListWithAdd";
import { ScrollBody } from "../../../ui/components/ScrollBody";
import { Section } from "../../../ui/components/Section";
import { SelectField } from "../../../ui/components/SelectField";
import { solarText } from "../../../ui/dates";
import { space } from "../../../ui/theme";
import { useEventRoutes } from "../hooks/useEventRoutes";
import {
  type CategoryFilter,
  type ListRow,
  listRows,
} from "../services/listRows";
import { OccurrenceRow } from "./OccurrenceRow";

interface Props {
  today: CivilDate;
}

const FILTERS: CategoryFilter[] = ["all", ...EVENT_CATEGORIES];

function keyOf({ date, event }: ListRow) {
  return event ? `${dateKey(date)} ${event.id}` : dateKey(date);
}

function typeOf({ event }: ListRow) {
  return event ? "occurrence" : "month";
}

export function EventList({ today }: Props) {
  const { t } = useTranslation();
  const events = useAtomValue(eventsAtom);
  const { add, edit } = useEventRoutes();
  const [filter, setFilter] = useState<CategoryFilter>("all");
  const rows = useMemo(
    () => listRows(events, filter, today),
    [events, filter, today],
  );
  const renderRow = useCallback(
    ({ item: { event, date } }: ListRenderItemInfo<ListRow>) => (
      <View style={event ? styles.row : styles.month}>
        {event ? (
          <OccurrenceRow event={event} date={date} onEdit={edit} />
        ) : (
          <Section title={solarText(date, "monthYear")} />
        )}
      </View>
    ),
    [edit],
  );

  if (events.length === 0) {
    return (
      <ScrollBody style={styles.empty}>
        <EmptyState
          icon="calendar-star"
          title={t("events.empty.title")}
          hint={t("events.empty.hint")}
        >
          <ActionButton
            mode="contained"
            icon="plus"
            onPress={() => add()}
            testID="event-add"
          >
            {t("events.add")}
          </ActionButton>
        </EmptyState>
      </ScrollBody>
    );
  }

  return (
    <View style={styles.pane}>
      <ListWithAdd
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={
          <SelectField
            label={t("events.category.label")}
            value={filter}
            options={FILTERS.map((value) => ({
              value,
              label: t(`events.category.${value}`),
            }))}
            onChange={setFilter}
            testID="event-filter"
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank"
            title={t("events.empty.soonTitle")}
            hint={t("events.empty.soonHint")}
          />
        }
        testID="event-list"
        add={{
          label: t("events.add"),
          onPress: () => add(),
          testID: "event-add",
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center" },
  pane: { flex: 1, paddingTop: space.sm },
  month: { paddingTop: space.lg },
  row: { paddingTop: space.sm },
});
