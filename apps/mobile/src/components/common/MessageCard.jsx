import { StyleSheet } from "react-native";
import { radii } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { EmojiDisc } from "./EmojiDisc";

/** `children` are the actions. */
export function MessageCard({ emoji, title, message, style, children }) {
  return (
    <Card style={[styles.card, style]}>
      {emoji ? (
        <EmojiDisc emoji={emoji} size={76} style={styles.picture} />
      ) : null}
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="muted" isCentered>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginVertical: "auto",
    padding: 20,
    borderRadius: radii.sheet,
  },
  picture: { alignSelf: "center" },
});
