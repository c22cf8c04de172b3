/** Returns the subject key of everything that waits for the user right now. */
export default function getActiveSubjectKeys({ alarmRuns, arrivals, goals }) {
  return [
    ...alarmRuns
      .filter(({ state }) => state === "ringing")
      .map((run) => run.occurrenceKey),
    ...arrivals.map(({ id }) => id),
    ...goals.filter(({ state }) => state === "due").map(({ id }) => id),
  ];
}
