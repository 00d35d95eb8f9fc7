import { useSetAtom } from "jotai";
import { useMemo } from "react";

import { roomForEventAtom } from "../../../atoms/events";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import type { CivilDate } from "../../../models/date";

/** The ways into the event editor. At the limit, adding is refused at once. */
export function useEventRoutes() {
  const navigation = useAppNavigation();
  const hasRoom = useSetAtom(roomForEventAtom);
  return useMemo(
    () => ({
      add(date?: CivilDate) {
        if (hasRoom()) {
          navigation.navigate("EventEditor", { date });
        }
      },
      edit: (eventId: string) =>
        navigation.navigate("EventEditor", { eventId }),
    }),
    [navigation, hasRoom],
  );
}
