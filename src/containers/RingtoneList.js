import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import ringtones from "~/assets/ringtones/ringtones.json";
import IconButton from "~/components/IconButton";
import ListRow from "~/components/ListRow";
import Row from "~/components/Row";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import { findById } from "~/lib/collections";

/** With defaultRingtoneId, the list starts with a "Default" option whose value is null. */
export default function RingtoneList({ value, onChange, defaultRingtoneId }) {
  const previewRingtoneId = useAppStore((state) => state.previewRingtoneId);
  const { setPreviewRingtoneId } = useActions();
  useEffect(() => () => setPreviewRingtoneId(null), [setPreviewRingtoneId]);

  function renderOption({ id, name, description }) {
    const isSelected = id === value;
    function handlePress() {
      onChange(id);
      setPreviewRingtoneId(id ?? defaultRingtoneId);
    }
    return (
      <ListRow
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        icon={isSelected ? "radiobox-marked" : "radiobox-blank"}
        iconColor={isSelected ? "primary" : "onSurfaceVariant"}
        title={name}
        description={description}
        trailingIcon={null}
        onPress={handlePress}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Ringtone">
      {defaultRingtoneId &&
        renderOption({
          id: null,
          name: "Default",
          description: `${findById(ringtones, defaultRingtoneId).name}, from Settings`,
        })}
      {ringtones.map((ringtone) => {
        const isPlaying = ringtone.id === previewRingtoneId;
        return (
          <Row key={ringtone.id}>
            <View style={styles.option}>{renderOption(ringtone)}</View>
            <IconButton
              icon={isPlaying ? "stop-circle" : "play-circle-outline"}
              label={`${isPlaying ? "Stop" : "Play"} ${ringtone.name}`}
              color="primary"
              onPress={() =>
                setPreviewRingtoneId(isPlaying ? null : ringtone.id)
              }
            />
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
