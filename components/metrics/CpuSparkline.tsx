import { View } from "react-native";
import Svg from "react-native-svg";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import { calculateTimeAxis } from "~/lib/metrics/sample-history";
import { ChartSeries } from "./ChartSeries";
import { getUsageColor } from "./usage-color";

const WIDTH = 76;
const HEIGHT = 32;
/** One point of margin keeps the stroke inside the view at 0% and 100%. */
const VIEW_BOX = `-1 -1 ${WIDTH + 2} ${HEIGHT + 2}`;
const SAMPLE_COUNT = 30;

export function CpuSparkline({ samples, pollSec }: { samples: MetricSample[]; pollSec: number }) {
  const recentSamples = samples.slice(-SAMPLE_COUNT);

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX}>
        <ChartSeries
          points={recentSamples.map(({ at, cpuPct }) => ({ at, value: cpuPct }))}
          scale={{
            ...calculateTimeAxis(recentSamples, pollSec),
            maxValue: 100,
            width: WIDTH,
            height: HEIGHT,
          }}
          color={getUsageColor(samples.at(-1)?.cpuPct ?? null, "primary")}
        />
      </Svg>
    </View>
  );
}
