import { Image, StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { AppText } from "./AppText";

export function Brand({ subtitle, logoSize = 120 }) {
  return (
    <View style={styles.brand}>
      <Image
        aria-hidden
        source={require("../../../assets/images/logo.png")}
        style={{ width: logoSize, height: logoSize }}
      />
      <AppText variant="hero" role="heading">
        Twospin
      </AppText>
      <AppText tone="muted" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: "center",
    marginVertical: "auto",
    paddingVertical: spacing.md,
  },
});
