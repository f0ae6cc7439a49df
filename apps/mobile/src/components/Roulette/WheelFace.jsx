import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { centeredContent } from "@/theme/tokens";
import { getColorIndex, getSegmentPath } from "@/utils/wheel";
import { WheelLabel } from "./WheelLabel";

export const WheelFace = memo(function WheelFace({
  segments,
  radius,
  hubRadius,
}) {
  const { wheelSegments: palette } = useTheme().colors;
  const size = radius * 2;

  // One path per color keeps the native view count independent of the pool size.
  const paths = palette.map(() => "");
  segments.forEach((segment, index) => {
    const colorIndex = getColorIndex(index, segments.length, palette.length);
    paths[colorIndex] += getSegmentPath(segment, radius);
  });

  return (
    <View aria-hidden style={centeredContent}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${size} ${size}`}
      >
        {palette.map((color, index) => (
          <Path key={color} d={paths[index]} fill={color} />
        ))}
      </Svg>
      {segments.map((segment, index) => (
        <WheelLabel
          key={segment.category.id}
          segment={segment}
          index={index}
          radius={radius}
          hubRadius={hubRadius}
        />
      ))}
    </View>
  );
});
