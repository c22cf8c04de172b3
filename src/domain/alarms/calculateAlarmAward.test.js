import calculateAlarmAward from "./calculateAlarmAward";

test.each([
  ["standard", "easy", 0, 10],
  ["standard", "medium", 0, 15],
  ["standard", "hard", 0, 20],
  ["standard", "easy", 3, 1],
  ["standard", "easy", 4, 0],
  ["nap", "easy", 0, 10],
  ["test", "hard", 0, 0],
  ["awakeCheck", "hard", 0, 0],
])(
  "a %s %s run with %i snoozes pays %i",
  (kind, difficulty, snoozeCount, expected) => {
    expect(calculateAlarmAward({ kind, difficulty, snoozeCount })).toBe(
      expected,
    );
  },
);
