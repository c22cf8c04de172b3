/** Returns the subject key of everything that waits for the user right now. */
export default function getActiveSubjectKeys(data) {
  return data.alarmRuns
    .filter((run) => run.state === "ringing")
    .map((run) => run.occurrenceKey);
}
