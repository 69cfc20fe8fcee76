import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Line } from "react-native-svg";
import { Text } from "~/components/ui/Text";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useFormatters } from "~/hooks/useFormatters";
import { useLayoutWidth } from "~/hooks/useLayoutWidth";
import { findNearestByTime, projectPoint } from "~/lib/metrics/chart-geometry";
import type { MetricSample } from "~/lib/metrics/metric-sample";
import type { TimeAxis } from "~/lib/metrics/sample-history";
import { type ColorName, COLORS } from "~/lib/theme";
import { ChartSeries } from "./ChartSeries";

const PLOT_HEIGHT = 80;
/** Half the height of an axis label, which is centred on its grid line. */
const PLOT_MARGIN = 7;
const MARKER_RADIUS = 3.5;
const GRID_FRACTIONS = [0, 0.5, 1];
const DRAG_THRESHOLD = 8;
const AXIS_LABEL_CLASS_NAME = "text-[11px] leading-[14px]";

export interface ChartHistory {
  samples: MetricSample[];
  latestSample: MetricSample;
  timeAxis: TimeAxis;
  isStale: boolean;
}

interface TimeChartProps {
  history: ChartHistory;
  series: { color: ColorName; getValue(sample: MetricSample): number | null }[];
  maxValue: number;
  formatAxisValue(value: number): string;
  /** The sample under the user's finger. */
  selectedSample: MetricSample | undefined;
  onSelectSample(sample: MetricSample | undefined): void;
}

export function TimeChart({
  history,
  series,
  maxValue,
  formatAxisValue,
  selectedSample,
  onSelectSample,
}: TimeChartProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { width, handleLayout } = useLayoutWidth();
  const { samples, timeAxis, isStale } = history;
  const { startTime, endTime } = timeAxis;
  const currentTime = useCurrentTime();
  const referenceTime = isStale ? Math.max(currentTime, endTime) : endTime;
  const scale = {
    ...timeAxis,
    maxValue,
    width: Math.max(0, width - PLOT_MARGIN),
    height: PLOT_HEIGHT,
  };
  const markedSample = selectedSample ?? history.latestSample;
  const markerX = projectPoint(markedSample.at, 0, scale).x;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const plottedSamples = samples.filter(({ at }) => at >= startTime);
      onSelectSample(
        findNearestByTime(plottedSamples, startTime + (x / scale.width) * (endTime - startTime))
      );
    })
    .onFinalize(() => onSelectSample(undefined));

  function renderSeries({ color, getValue }: TimeChartProps["series"][number], index: number) {
    const seriesColor = isStale ? "inactive" : color;
    const markedValue = getValue(markedSample);

    return (
      <G key={index}>
        <ChartSeries
          points={samples.map((sample) => ({ at: sample.at, value: getValue(sample) }))}
          scale={scale}
          color={seriesColor}
        />
        {markedValue !== null && (
          <Circle
            cx={markerX}
            cy={projectPoint(markedSample.at, markedValue, scale).y}
            r={MARKER_RADIUS}
            fill={COLORS[seriesColor]}
          />
        )}
      </G>
    );
  }

  return (
    <View className="flex-row">
      <View className="flex-1">
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View aria-hidden collapsable={false} onLayout={handleLayout}>
            <Svg width="100%" height={PLOT_HEIGHT + 2 * PLOT_MARGIN}>
              <G transform={`translate(0 ${PLOT_MARGIN})`}>
                {GRID_FRACTIONS.map((fraction) => (
                  <Line
                    key={fraction}
                    x2={scale.width}
                    y1={fraction * PLOT_HEIGHT}
                    y2={fraction * PLOT_HEIGHT}
                    stroke={COLORS.border}
                  />
                ))}
                {selectedSample && (
                  <Line
                    x1={markerX}
                    x2={markerX}
                    y2={PLOT_HEIGHT}
                    stroke={COLORS["muted-foreground"]}
                  />
                )}
                {series.map(renderSeries)}
              </G>
            </Svg>
          </View>
        </GestureDetector>
        <View className="flex-row justify-between" style={{ paddingRight: PLOT_MARGIN }}>
          <Text variant="monoCaption" className={AXIS_LABEL_CLASS_NAME}>
            {formatAge(referenceTime - startTime)}
          </Text>
          <Text
            variant="monoCaption"
            color={selectedSample && "foreground"}
            className={AXIS_LABEL_CLASS_NAME}
          >
            {markedSample.at === referenceTime
              ? t("metrics.now")
              : formatAge(referenceTime - markedSample.at)}
          </Text>
        </View>
      </View>
      <View
        aria-hidden
        className="w-9 items-end justify-between"
        style={{ height: PLOT_HEIGHT + 2 * PLOT_MARGIN }}
      >
        {GRID_FRACTIONS.map((fraction) => (
          <Text
            key={fraction}
            variant="monoCaption"
            allowFontScaling={false}
            className={AXIS_LABEL_CLASS_NAME}
          >
            {fraction === 1 ? "0" : formatAxisValue((1 - fraction) * maxValue)}
          </Text>
        ))}
      </View>
    </View>
  );
}
