import createEmitter from "~/lib/createEmitter";

/** The clock stands still between calls of setTime unless isRunning. */
export default function createFakeClock({ now, isRunning }) {
  const tickEmitter = createEmitter();
  const getHostTime = () => (isRunning ? Date.now() : 0);
  let offsetMs = new Date(now) - getHostTime();

  return {
    getNow: () => new Date(getHostTime() + offsetMs),
    onTick: tickEmitter.subscribe,

    controls: {
      setTime(instant) {
        offsetMs = new Date(instant) - getHostTime();
      },
      emitTick: tickEmitter.emit,
    },
  };
}
