// iOS drops pending requests above 64 without an error. Android throws above 500 alarms.
const PENDING_LIMITS = { ios: 60, android: 400 };

export default PENDING_LIMITS;
