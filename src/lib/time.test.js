import moment from "moment";
import "moment/locale/ar";

import { getLocalDate, getLocalTime } from "./time";

test("stored times and dates are ASCII under an Arabic locale", () => {
  const instant = new Date("2027-01-11T07:00");
  expect(moment(instant).format("HH:mm")).toBe("٠٧:٠٠");

  expect([getLocalDate(instant), getLocalTime(instant)]).toEqual([
    "2027-01-11",
    "07:00",
  ]);
});
