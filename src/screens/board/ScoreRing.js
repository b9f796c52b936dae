import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { whenIdle } from "../../components/Common/whenIdle";
import { motion } from "../../styles/theme";
import { ARC, arcAt, TRACK, VIEW_BOX } from "./ringShape";
import SweepingArc from "./SweepingArc";

/** Still until its fill first changes. The animation library loads in an idle moment. */
export default function ScoreRing({ fill }) {
  const [arc, setArc] = useState({ from: null, to: fill });

  // Metro runs a module where it is first named.
  useEffect(() => whenIdle(() => SweepingArc), []);

  useEffect(() => {
    if (fill === arc.to) return;
    let isCurrent = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const move = () => isCurrent && setArc({ from: isReduced ? null : arc.to, to: fill });
      setTimeout(move, isReduced ? 0 : motion.sweepDelay);
    });
    return () => {
      isCurrent = false;
    };
  }, [fill, arc.to]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <Circle {...TRACK} />
        {arc.from === null ? <Circle {...ARC} {...arcAt(arc.to)} /> : <SweepingArc {...arc} />}
      </Svg>
    </View>
  );
}
