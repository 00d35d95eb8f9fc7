import { useAtomValue, useSetAtom } from "jotai";

import { LookChoice } from "../../../../ui/components/LookChoice";
import { PRESET_ICONS } from "../../../../ui/palette";
import type { Draft } from "../../services/draft";

interface Props {
  draft: Draft;
}

export function DraftLook({ draft }: Props) {
  const setHead = useSetAtom(draft.head);
  return (
    <LookChoice
      {...useAtomValue(draft.look)}
      icons={PRESET_ICONS}
      onChange={(look) => setHead((old) => ({ ...old, ...look }))}
    />
  );
}
