import { Picker } from "@react-native-picker/picker";
import { Platform, View } from "react-native";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { radii, sizes, spacing, typography } from "@/theme/tokens";

/** A wheel on iOS and a menu on Android. `options` holds { value, label } strings. */
export function Select({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        dropdownIconColor={colors.accent}
        style={styles.picker}
        itemStyle={styles.wheelItem}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: "hidden",
    // Android's menu has its own padding.
    paddingHorizontal: Platform.OS === "android" ? 0 : spacing.sm,
    backgroundColor: colors.field,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  picker: {
    ...typography.label,
    minHeight: sizes.touchTarget,
    color: colors.text,
    backgroundColor: colors.field,
    borderWidth: 0,
  },
  wheelItem: { ...typography.label, height: 132, color: colors.text },
}));
