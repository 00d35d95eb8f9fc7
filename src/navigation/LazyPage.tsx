import { type Atom, useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  place: number;
  current: boolean;
  /** The page on which the last swipe began. */
  swipedFrom: Atom<number>;
  children: ReactNode;
}

/** Builds a page when it is first shown, or when a swipe might reveal it. */
export function LazyPage({ place, current, swipedFrom, children }: Props) {
  const nextDoor = Math.abs(useAtomValue(swipedFrom) - place) === 1;
  const [built, setBuilt] = useState(current);
  if (!built && (current || nextDoor)) {
    setBuilt(true);
  }
  // `inert` keeps a browser's Tab key out of the other pages.
  const hidden = !current && { "aria-hidden": true, inert: true };
  return (
    <View style={styles.fill} {...hidden}>
      {built && children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
