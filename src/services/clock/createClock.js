import { SECOND_MS } from "~/lib/time";

export default function createClock() {
  const listeners = new Set();
  let timeoutId;

  // Ticks align with the second, so an alarm starts when the displayed minute changes.
  function scheduleTick() {
    timeoutId = setTimeout(
      () => {
        scheduleTick();
        listeners.forEach((listener) => listener());
      },
      SECOND_MS - (Date.now() % SECOND_MS),
    );
  }

  return {
    getNow: () => new Date(),
    onTick(listener) {
      if (listeners.size === 0) {
        scheduleTick();
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timeoutId);
        }
      };
    },
  };
}
