import { getCalendars } from "expo-localization";

// expo-localization numbers weekdays from 1 for Sunday; the app numbers them from 0.
const EXPO_MONDAY = 2;

export default function getCalendarPreferences() {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? EXPO_MONDAY) - 1,
  };
}
