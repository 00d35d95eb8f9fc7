import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DateFault } from "../../models/almanac";
import { ErrorText } from "../components/ErrorText";
import { Field } from "../components/Field";
import { space } from "../theme";
import { explainFault, readDate, type TypedDate } from "./typedDate";

interface Props {
  /** Tells a screen reader which date the three fields belong to. */
  label: string;
  value: TypedDate;
  onChange: (value: TypedDate) => void;
  fault?: DateFault;
  /** A message about a date that exists, but will not do. */
  error?: string;
  testID: string;
}

const PARTS = ["day", "month", "year"] as const;
const PART_AT_FAULT = {
  noSuchDay: "day",
  noSuchMonth: "month",
  noLeapMonth: "month",
  outOfRange: "year",
} as const;

/** Day, month and year. Typed, because no system picker knows lunar dates. */
export function DateFields({
  label,
  value,
  onChange,
  fault,
  error,
  testID,
}: Props) {
  const { t } = useTranslation();
  const date = readDate(value);
  const unreadable = PARTS.filter((part) => Number.isNaN(date[part]));
  const blank = unreadable.length > 0;
  const wrong = fault && !blank ? [PART_AT_FAULT[fault.cause]] : unreadable;

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {PARTS.map((part) => (
          <Field
            key={part}
            numeric
            label={t(`calendar.${part}`)}
            accessibilityLabel={`${label}, ${t(`calendar.${part}`)}`}
            maxFontSizeMultiplier={1.3}
            value={value[part]}
            onChangeText={(text) => onChange({ ...value, [part]: text })}
            error={wrong.includes(part) || error !== undefined}
            style={styles.part}
            testID={`${testID}-${part}`}
          />
        ))}
      </View>
      <ErrorText>
        {blank
          ? t("calendar.fault.blank")
          : ((fault && explainFault(fault)) ?? error)}
      </ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  row: { flexDirection: "row", gap: space.sm },
  part: { flex: 1 },
});
