export const BASE_AWARDS = { easy: 10, medium: 15, hard: 20 };
export const SNOOZE_PENALTY = 3;

const UNPAID_KINDS = ["test", "awakeCheck"];

export default function calculateAlarmAward({ kind, difficulty, snoozeCount }) {
  if (UNPAID_KINDS.includes(kind)) {
    return 0;
  }
  return Math.max(0, BASE_AWARDS[difficulty] - snoozeCount * SNOOZE_PENALTY);
}
