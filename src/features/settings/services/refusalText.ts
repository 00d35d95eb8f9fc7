import type { Culprit, DataError } from "../../../core/data";
import { LIMITS } from "../../../models/limits";
import { i18n } from "../../../ui/i18n";
import { explainRule } from "../../../ui/problems";

/** A name that is itself the fault may be of any length. */
function quoted(name: string) {
  const shown = [...name.slice(0, 200)].slice(0, LIMITS.nameLength).join("");
  return `“${shown}${shown === name ? "" : "…"}”`;
}

function culpritText({ kind, number, name, preset }: Culprit) {
  const record = i18n.t(`backup.culprit.${kind}`, { number });
  const named = name === undefined ? record : `${record} ${quoted(name)}`;
  return preset === undefined
    ? named
    : i18n.t("backup.culprit.inPreset", {
        step: named,
        preset: quoted(preset),
      });
}

/** Names the record, the field as the file spells it, and the cause. */
export function refusalText({ fault, culprit, detail }: DataError): string {
  const cause =
    typeof fault === "string"
      ? i18n.t(`backup.fault.${fault}`, { ...LIMITS, detail })
      : explainRule(fault);
  const field = typeof fault !== "string" && fault.path;
  const where = [
    culprit && culpritText(culprit),
    field && i18n.t("backup.culprit.field", { field }),
  ].filter(Boolean);
  return where.length > 0 ? `${where.join(", ")}: ${cause}` : cause;
}
