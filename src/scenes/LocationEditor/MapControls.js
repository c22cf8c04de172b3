import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import ConfirmationDialog from "~/components/ConfirmationDialog";
import IconButton from "~/components/IconButton";
import getLocationStatus from "~/domain/geoAlarms/getLocationStatus";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useDialog from "~/hooks/useDialog";
import useLocationAdvice from "~/hooks/useLocationAdvice";
import { TILE_RADIUS } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

export default function MapControls({ hasPosition, onLocate, onZoom }) {
  const isCompact = useIsCompactHeight();
  const isLocationInactive = useAppStore(
    (state) => getLocationStatus(state.locationPermission) === "inactive",
  );
  const advice = useLocationAdvice();
  const { showNotice } = useActions();
  const { isOpen, openDialog, closeDialog } = useDialog();

  function handleLocatePress() {
    if (isLocationInactive) {
      openDialog();
    } else if (hasPosition) {
      onLocate();
    } else {
      showNotice({
        message:
          "Still looking for your position. You can search for a place meanwhile.",
      });
    }
  }

  function handleAdviceConfirm() {
    closeDialog();
    advice.action.onPress();
  }

  return (
    <Card style={[styles.controls, isCompact && styles.horizontalControls]}>
      <IconButton
        icon="crosshairs-gps"
        label="Show my position"
        color="onSurface"
        onPress={handleLocatePress}
      />
      <IconButton
        icon="plus"
        label="Zoom in"
        color="onSurface"
        onPress={() => onZoom(2)}
      />
      <IconButton
        icon="minus"
        label="Zoom out"
        color="onSurface"
        onPress={() => onZoom(0.5)}
      />
      {isOpen && advice && (
        <ConfirmationDialog
          title={advice.title}
          message={advice.message}
          confirmLabel={advice.action.label}
          cancelLabel="Not now"
          onConfirm={handleAdviceConfirm}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    right: 16,
    bottom: 36,
    gap: 0,
    padding: 0,
    borderRadius: TILE_RADIUS,
  },
  horizontalControls: { flexDirection: "row" },
});
