import { useWindowDimensions } from "react-native";
import { sizes, spacing } from "@/theme/tokens";

/** Returns the width of a card on a page. */
export function useContentWidth() {
  const { width } = useWindowDimensions();
  return Math.min(width, sizes.contentWidth) - 2 * spacing.lg;
}
