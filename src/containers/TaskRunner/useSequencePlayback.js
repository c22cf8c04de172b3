import { useEffect, useState } from "react";

const STEP_DURATION_MS = 900;

/** Steps through sequence once. phase goes from "ready" through "playing" to "finished". */
export default function useSequencePlayback(sequence) {
  const [stepIndex, setStepIndex] = useState(null);
  const isPlaying = stepIndex !== null && stepIndex < sequence.length;
  const idlePhase = stepIndex === null ? "ready" : "finished";

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setStepIndex(stepIndex + 1),
      STEP_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isPlaying, stepIndex]);

  return {
    phase: isPlaying ? "playing" : idlePhase,
    currentElement: isPlaying ? sequence[stepIndex] : null,
    // The empty step before the first element gives the user time to look or listen.
    startPlayback: () => setStepIndex(-1),
  };
}
