import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { bandsOf } from "../../../core/run";
import { STEP_TYPES } from "../../../models/flow";
import { corner, useAppTheme } from "../../../ui/theme";

interface Props {
  flow: Parameters<typeof bandsOf>[0];
  height: number;
}

const WIDTH = 1000;
const GAP = 4;

/** The whole flow in its steps' colours: one path for each type. */
export const FlowStrip = memo(function FlowStripView({ flow, height }: Props) {
  const { steps, colors } = useAppTheme();
  const paths = { work: "", rest: "", prep: "", reminder: "" };
  const bands = bandsOf(flow);
  for (const { type, from, to } of bands) {
    const width = (to - from) * WIDTH;
    const drawn = to > 0.9999 ? width : width - Math.min(GAP, width / 4);
    paths[type] +=
      `M${(from * WIDTH).toFixed(2)} 0h${drawn.toFixed(2)}v1h-${drawn.toFixed(2)}z`;
  }
  const empty = bands.length === 0 && {
    backgroundColor: colors.surfaceVariant,
  };

  return (
    <View
      aria-hidden
      style={[styles.strip, { height }, empty]}
      testID="flow-strip"
    >
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${WIDTH} 1`}
        preserveAspectRatio="none"
      >
        {STEP_TYPES.filter((type) => paths[type]).map((type) => (
          <Path key={type} d={paths[type]} fill={steps[type].mark} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { borderRadius: corner.full, overflow: "hidden" },
});
