import { Fragment, memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import {
  findGoodDays,
  MAX_SEARCH_DAYS,
  searchProblem,
} from "../../../core/almanac";
import { shiftDays } from "../../../core/civil";
import { clampToRange, solarFault } from "../../../core/lunar";
import { MAJOR_ACTIVITIES, type MajorActivity } from "../../../models/almanac";
import type { CivilDate } from "../../../models/date";
import { DateFields } from "../../../ui/almanac/DateFields";
import {
  readDate,
  typeDate,
  type TypedDate,
} from "../../../ui/almanac/typedDate";
import { Section } from "../../../ui/components/Section";
import { SelectField } from "../../../ui/components/SelectField";
import { useAppTheme } from "../../../ui/theme";
import { GoodDayList } from "./GoodDayList";

interface Props {
  today: CivilDate;
}

const ENDS = ["from", "to"] as const;
type Range = Record<(typeof ENDS)[number], TypedDate>;

export const GoodDayFinder = memo(function GoodDayFinderView({ today }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [activity, setActivity] = useState<MajorActivity>("wedding");
  const [typed, setTyped] = useState<Range>();
  // Until the user types a range, it is the longest one from today.
  const range = typed ?? {
    from: typeDate(today),
    to: typeDate(clampToRange(shiftDays(today, MAX_SEARCH_DAYS - 1))),
  };
  const from = readDate(range.from);
  const to = readDate(range.to);
  const faults = { from: solarFault(from), to: solarFault(to) };
  const real = !faults.from && !faults.to;
  const problem = real ? searchProblem(from, to) : undefined;
  const error =
    problem && t(`almanac.find.${problem}`, { max: MAX_SEARCH_DAYS });

  return (
    <Section title={t("almanac.find.title")}>
      <SelectField
        label={t("almanac.find.activity")}
        value={activity}
        options={MAJOR_ACTIVITIES.map((value) => ({
          value,
          label: t(`almanac.activity.${value}`),
        }))}
        onChange={setActivity}
        testID="find-activity"
      />
      {ENDS.map((end) => (
        <Fragment key={end}>
          <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
            {t(`almanac.find.${end}`)}
          </Text>
          <DateFields
            label={t(`almanac.find.${end}`)}
            value={range[end]}
            onChange={(date) => setTyped({ ...range, [end]: date })}
            fault={faults[end]}
            error={end === "to" ? error : undefined}
            testID={`find-${end}`}
          />
        </Fragment>
      ))}
      {real && !problem && (
        <GoodDayList days={findGoodDays(activity, from, to)} />
      )}
    </Section>
  );
});
