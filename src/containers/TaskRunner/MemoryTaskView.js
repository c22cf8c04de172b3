import { useState } from "react";
import { View } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { isAnswerComplete } from "~/domain/tasks/memoryTask";

import MemoryGrid, { TILES } from "./MemoryGrid";
import TaskCard from "./TaskCard";
import useSequencePlayback from "./useSequencePlayback";

export default function MemoryTaskView({ item, isRetry, onSubmit }) {
  const { phase, currentElement, startPlayback } = useSequencePlayback(
    item.sequence,
  );
  const [pressedIndexes, setPressedIndexes] = useState([]);
  const tileCount = item.sequence.length;
  const { title, instruction } = {
    ready: {
      title: isRetry ? "Not quite" : "Remember the order",
      instruction: `${tileCount} ${isRetry ? "new " : ""}tiles will light up, one by one`,
    },
    playing: {
      title: "Watch closely",
      instruction: `Remember all ${tileCount} tiles`,
    },
    finished: {
      title: "Your turn",
      instruction: `Tap the ${tileCount} tiles in the same order`,
    },
  }[phase];
  useAnnouncement(
    phase === "playing"
      ? TILES[currentElement]?.name
      : `${title}. ${instruction}`,
  );

  function handleShowPress() {
    setPressedIndexes([]);
    startPlayback();
  }

  function handleTilePress(tileIndex) {
    const answer = [...pressedIndexes, tileIndex];
    setPressedIndexes(answer);
    if (isAnswerComplete(item, answer)) {
      onSubmit(answer);
    }
  }

  return (
    <TaskCard
      stepCount={tileCount}
      completedStepCount={pressedIndexes.length}
      isRetry={isRetry}
    >
      <View>
        <Text
          role="heading"
          variant="headlineSmall"
          color={isRetry && phase === "ready" ? "error" : "onSurface"}
          isCentered
        >
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {instruction}
        </Text>
      </View>
      <MemoryGrid
        highlightedIndex={currentElement ?? pressedIndexes.at(-1)}
        isDisabled={phase !== "finished"}
        onTilePress={handleTilePress}
      />
      <Button
        variant={phase === "ready" ? "filled" : "text"}
        label={phase === "ready" ? "Show the tiles" : "Show them again"}
        icon={phase === "ready" ? "play" : "replay"}
        isSmall
        onPress={handleShowPress}
      />
    </TaskCard>
  );
}
