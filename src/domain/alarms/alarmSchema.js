import { array, number, object, string } from "yup";

import ringtones from "~/assets/ringtones/ringtones.json";
import createTextSchema from "~/domain/createTextSchema";
import DIFFICULTIES from "~/domain/tasks/difficulties";
import TASK_TYPES from "~/domain/tasks/taskTypes";

export const MAX_LABEL_LENGTH = 40;

export const timeSchema = string().matches(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  "Choose a time.",
);

export const ringtoneIdSchema = string().oneOf(ringtones.map(({ id }) => id));

/** The fields of an alarm that the user edits. */
const alarmSchema = object({
  time: timeSchema.required("Choose a time."),
  label: createTextSchema(MAX_LABEL_LENGTH),
  repeatDays: array(number().required().integer().min(0).max(6)).required(),
  taskType: string().required().oneOf(Object.keys(TASK_TYPES)),
  difficulty: string().required().oneOf(Object.keys(DIFFICULTIES)),
  ringtoneId: ringtoneIdSchema.defined().nullable(),
});

export default alarmSchema;
