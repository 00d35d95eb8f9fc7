import { useSetAtom } from "jotai";
import { useState } from "react";

import { changeSettingsAtom } from "../../../atoms/settings";
import { TimeOfDayField } from "../../../ui/components/TimeOfDayField";

interface Props {
  minutes: number;
}

/** Stores each real time as it is typed, and follows one that an import brings. */
export function DailyTime({ minutes }: Props) {
  const change = useSetAtom(changeSettingsAtom);
  const [field, setField] = useState({ holds: minutes, version: 0 });
  if (field.holds !== minutes) {
    setField({ holds: minutes, version: field.version + 1 });
  }
  return (
    <TimeOfDayField
      key={field.version}
      required
      initial={minutes}
      onChange={(typed) => {
        if (typed !== undefined && !Number.isNaN(typed)) {
          setField({ ...field, holds: typed });
          change({ dailyLunarTimeMin: typed });
        }
      }}
      testID="daily-time"
    />
  );
}
