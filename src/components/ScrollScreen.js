import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "~/theme/metrics";

/** Scrolling content above an optional fixed footer, both clear of the home indicator. */
export default function ScrollScreen({
  footer,
  style = styles.screen,
  contentStyle,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = {
    paddingBottom: Math.max(insets.bottom + 4, SCREEN_MARGIN),
  };
  return (
    <View style={style}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && bottomInset,
          contentStyle,
        ]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomInset]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
