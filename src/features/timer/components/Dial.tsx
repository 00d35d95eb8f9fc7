import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { Text } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";

import { clockText } from "../../../core/duration";
import { tabular, unselectable, useAppTheme } from "../../../ui/theme";
import { markAt, windTo, withinDial } from "../services/dial";

interface Props {
  seconds: number;
  size: number;
  onTurn: (minutes: number) => void;
}

/** Drawn in a box of 200, around its centre. */
const RADIUS = 86;
const TRACK = 16;
const ROUND = 2 * Math.PI * RADIUS;

function pointAt(share: number, radius: number) {
  const angle = share * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

const MARKS = Array.from({ length: 12 }, (_, mark) => {
  const [from, to] = [66, 71].map((radius) => pointAt(mark / 12, radius));
  return `M${from.x} ${from.y}L${to.x} ${to.y}`;
}).join("");

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** One turn is an hour, as on a kitchen timer. */
export function Dial({ seconds, size, onTurn }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const minutes = Math.floor(seconds / 60);
  const held = useRef(minutes);

  function follow({ x, y }: { x: number; y: number }, landing: boolean) {
    const [dx, dy] = [x - size / 2, y - size / 2];
    // Near the centre a finger has no direction to speak of.
    if (Math.hypot(dx, dy) < size / 5) {
      return;
    }
    const mark = markAt(dx, dy);
    const hour = minutes - (minutes % 60);
    const next = windTo(landing ? minutes : held.current, mark);
    // Landing by the knob takes hold of it; landing elsewhere jumps there.
    const jump = landing && Math.abs(next - minutes) > 4;
    held.current = jump ? withinDial(hour + mark) : next;
    if (held.current * 60 !== seconds) {
      onTurn(held.current);
    }
  }

  const pan = usePanGesture({
    // The callbacks set React state, and must not be copied to the UI thread.
    disableReanimated: true,
    minDistance: 0,
    onBegin: (touch) => {
      held.current = minutes;
      follow(touch, true);
    },
    onUpdate: (touch) => follow(touch, false),
  });

  const share = (seconds % 3600) / 3600;
  const knob = pointAt(share, RADIUS);
  const text = clockText(seconds);
  const ring = { r: RADIUS, strokeWidth: TRACK, fill: "none" };

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={t("timer.quick.dial")}
        aria-valuetext={text}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onTurn(
            withinDial(
              minutes + (nativeEvent.actionName === "increment" ? 1 : -1),
            ),
          )
        }
        collapsable={false}
        style={[styles.dial, { width: size, height: size }]}
        testID="quick-dial"
      >
        <Svg viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
          <Circle
            {...ring}
            stroke={
              seconds >= 3600 ? colors.inversePrimary : colors.surfaceVariant
            }
          />
          <Circle
            {...ring}
            stroke={colors.primary}
            strokeDasharray={[share * ROUND, ROUND]}
            transform="rotate(-90)"
          />
          <Path d={MARKS} stroke={colors.outline} strokeWidth={2} />
          <Circle cx={knob.x} cy={knob.y} r={14} fill={colors.primary} />
          <Circle cx={knob.x} cy={knob.y} r={6} fill={colors.onPrimary} />
        </Svg>
        <Text
          allowFontScaling={false}
          style={[
            styles.time,
            { fontSize: size / Math.max(4.6, text.length * 0.88) },
          ]}
          testID="quick-time"
        >
          {text}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
  time: { ...tabular, ...unselectable, fontWeight: "600" },
});
