/** The icon and tone of each state in which a goal ends. */
const GOAL_END_STYLES = {
  completed: { icon: "check-circle", tone: "success" },
  failed: { icon: "timer-sand-complete", tone: "error" },
  abandoned: { icon: "flag-outline", tone: "neutral" },
};

export default GOAL_END_STYLES;
