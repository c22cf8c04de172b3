import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useThemedStyles from "~/theme/useThemedStyles";

import TAB_ROUTES from "./tabRoutes";

export default function TabBar({ state, navigation }) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_ROUTES.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "onSurfaceVariant";
        return (
          <Touchable
            key={name}
            testID={`tab-${name.toLowerCase()}`}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="labelSmall"
              color={color}
              maxFontSizeMultiplier={1.1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  indicator: {
    alignItems: "center",
    width: 54,
    paddingVertical: 3,
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
});
