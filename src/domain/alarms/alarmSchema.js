import { array, boolean, number, object, string } from "yup";

import ringtones from "~/assets/ringtones/ringtones.json";
import createTextSchema from "~/domain/createTextSchema";
import DIFFICULTIES from "~/domain/tasks/difficulties";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import { resolveLocalDateTime } from "~/lib/time";

export const MAX_SHIFT_DAY_COUNT = 60;
export const MAX_SCHEDULE_DAY_COUNT = 365;

const MAX_LABEL_LENGTH = 40;

export const timeSchema = string().matches(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  "Choose a time.",
);

const ringtoneIdSchema = string().oneOf(ringtones.map(({ id }) => id));
const shiftDayCountSchema = number()
  .required()
  .integer()
  .min(1)
  .max(MAX_SHIFT_DAY_COUNT);

/** The fields of an alarm that the user edits. */
const alarmSchema = object({
  time: timeSchema.required("Choose a time."),
  label: createTextSchema(MAX_LABEL_LENGTH),
  repeatDays: array(number().required().integer().min(0).max(6)).required(),
  taskType: string().required().oneOf(Object.keys(TASK_TYPES)),
  difficulty: string().required().oneOf(Object.keys(DIFFICULTIES)),
  ringtoneId: ringtoneIdSchema.defined().nullable(),
  date: string()
    .defined()
    .nullable()
    .test(
      "future",
      "That time has passed. Choose a later date or time.",
      (date, { parent, options }) =>
        !date ||
        resolveLocalDateTime(date, parent.time) > options.context.getNow(),
    ),
  shiftPattern: object({
    startDate: string().required(),
    onDayCount: shiftDayCountSchema,
    offDayCount: shiftDayCountSchema,
  }).nullable(),
  hasAwakeCheck: boolean().required(),
});

export default alarmSchema;
