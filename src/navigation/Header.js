import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import Text from "~/components/Text";
import WriteFailureBanner from "~/containers/WriteFailureBanner";
import { COMPACT_FONT_SCALE } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

export default function Header({ navigation, options, back }) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap={2} style={styles.bar}>
        {back && (
          <IconButton
            icon="arrow-left"
            label="Back"
            color="onSky"
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant={back ? "titleLarge" : "headlineSmall"}
          color="onSky"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.title, { marginLeft: back ? 6 : 12 }]}
        >
          {options.title}
        </Text>
        {options.headerRight?.()}
      </Row>
      <WriteFailureBanner />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  header: { backgroundColor: colors.headerGradient[0] },
  bar: { minHeight: 56, paddingHorizontal: 8 },
  title: { flex: 1 },
});
