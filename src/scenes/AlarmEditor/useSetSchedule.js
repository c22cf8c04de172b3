import { useFormContext } from "react-hook-form";

const EMPTY_SCHEDULE = { repeatDays: [], date: null, shiftPattern: null };

/** Returns a function that sets one of repeatDays, date and shiftPattern, and clears the others. */
export default function useSetSchedule() {
  const { setValue } = useFormContext();
  return (schedule) => {
    for (const [name, value] of Object.entries({
      ...EMPTY_SCHEDULE,
      ...schedule,
    })) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  };
}
