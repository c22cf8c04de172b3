import { useState } from "react";
import { TextInput } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { TILE_RADIUS } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

import TaskCard from "./TaskCard";

export default function TypingTaskView({
  item,
  isRetry,
  onSubmit,
  onTimerRestart,
}) {
  const styles = useThemedStyles(buildStyles);
  const isCompact = useIsCompactHeight();
  const [text, setText] = useState("");
  const instruction = isRetry
    ? "Not quite. Mind capitals and punctuation."
    : "Type this sentence exactly";
  useAnnouncement(`${instruction}: ${item.sentence}`);

  // Typing speed counts from the first character.
  function handleTextChange(nextText) {
    if (text === "") {
      onTimerRestart();
    }
    setText(nextText);
  }

  function handleSubmit() {
    if (text.trim() !== "") {
      onSubmit(text);
    }
  }

  return (
    <TaskCard isRetry={isRetry}>
      <Text color={isRetry ? "error" : "onSurfaceVariant"} isCentered>
        {instruction}
      </Text>
      <Text
        testID="typing-sentence"
        variant={isCompact ? "titleMedium" : "headlineSmall"}
        isCentered
        style={styles.sentence}
      >
        {item.sentence}
      </Text>
      <TextInput
        testID="typing-input"
        accessibilityLabel="Your sentence"
        accessibilityHint={item.sentence}
        value={text}
        placeholder="Start typing"
        placeholderTextColor={styles.placeholder.color}
        autoFocus={isRetry}
        autoCapitalize="sentences"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        contextMenuHidden
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.input, { minHeight: isCompact ? 72 : 96 }]}
        onChangeText={handleTextChange}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label="Check"
        icon="check"
        isSmall={isCompact}
        onPress={handleSubmit}
      />
    </TaskCard>
  );
}

const buildStyles = ({ colors, fonts }) => ({
  sentence: { userSelect: "none" },
  input: {
    ...fonts.bodyLarge,
    marginVertical: 4,
    padding: 12,
    borderRadius: TILE_RADIUS,
    color: colors.onSurface,
    backgroundColor: colors.background,
    textAlignVertical: "top",
  },
  placeholder: { color: colors.onSurfaceVariant },
});
