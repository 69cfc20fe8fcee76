import { useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { buildChartPaths, type ChartPoint, type ChartScale } from "~/lib/metrics/chart-geometry";
import { type ColorName, COLORS } from "~/lib/theme";

interface ChartSeriesProps {
  points: ChartPoint[];
  scale: ChartScale;
  color: ColorName;
}

/** One line and its gradient fill, inside an `Svg`. */
export function ChartSeries({ points, scale, color }: ChartSeriesProps) {
  const gradientId = useId();
  const { linePath, areaPath } = buildChartPaths(points, scale);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={COLORS[color]} stopOpacity={0.3} />
          <Stop offset="1" stopColor={COLORS[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={COLORS[color]}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
