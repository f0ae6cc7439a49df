import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { centeredContent } from "@/theme/tokens";

/** `uriQuery` is the result of usePhotoUri() or useThumbnailUri(). */
export function PhotoImage({
  uriQuery,
  label = "",
  contentFit = "cover",
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  const uri = uriQuery.data;
  const hasFailed = uriQuery.isError || uri === failedUri;

  return (
    <View
      style={[
        styles.frame,
        contentFit === "cover" && styles.placeholder,
        style,
      ]}
    >
      {hasFailed && <ImageOff size={24} color={colors.muted} />}
      {uri && !hasFailed ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={label !== ""}
          accessibilityLabel={label}
          contentFit={contentFit}
          // A disk cache would keep copies of deleted photos.
          cachePolicy="memory"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { ...centeredContent, overflow: "hidden" },
  placeholder: { backgroundColor: colors.track },
}));
