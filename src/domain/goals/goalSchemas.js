import { object, string } from "yup";

import createTextSchema from "~/domain/createTextSchema";

import { getDeadlineError, resolveDeadline } from "./goalDeadline";

/** The fields that stay editable after planting. */
export const goalTextSchema = object({
  title: createTextSchema(80).required("Give your goal a title."),
  note: createTextSchema(500),
});

/** The validation context is { getNow }. */
export const newGoalSchema = goalTextSchema.shape({
  seedId: string().required(),
  potId: string().required(),
  deadlineChoice: object().test("range", (choice, { createError, options }) => {
    const now = options.context.getNow();
    const message = getDeadlineError(resolveDeadline(choice, now), now);
    return message === null || createError({ message });
  }),
});
