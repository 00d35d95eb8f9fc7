import type { DateFault } from "../../models/almanac";
import type { CivilDate } from "../../models/date";
import { i18n } from "../i18n";
import { typedNumber } from "../typedNumber";

/** A date as it stands in its three fields. */
export type TypedDate = Record<keyof CivilDate, string>;

export function typeDate({ year, month, day }: CivilDate): TypedDate {
  return { year: String(year), month: String(month), day: String(day) };
}

/** A part that is blank or not a number reads as NaN. */
export function readDate({ year, month, day }: TypedDate): CivilDate {
  const read = (text: string) => typedNumber(text) ?? NaN;
  return { year: read(year), month: read(month), day: read(day) };
}

export function explainFault(fault: DateFault): string {
  return fault.cause === "noSuchDay"
    ? i18n.t("calendar.fault.noSuchDay", { length: fault.length })
    : i18n.t(`calendar.fault.${fault.cause}`);
}
