import { isStandardAlarm } from "~/domain/alarms/alarmModel";
import {
  MAX_ENABLED_ALARM_COUNT,
  MAX_STORED_ALARM_COUNT,
} from "~/domain/alarms/alarmTransitions";
import { MAX_ENABLED_GEO_ALARM_COUNT } from "~/domain/geoAlarms/geoAlarmTransitions";
import { getSlotAt } from "~/domain/goals/greenhouse";
import { getBalance } from "~/domain/wallet/wallet";
import { countEnabled } from "~/lib/collections";

import DataFormatError from "./DataFormatError";
import { createInvalidFieldError } from "./documents";
import { COLLECTION_TYPES } from "./recordTypes";

function assertUniqueIds(data) {
  for (const key of Object.keys(COLLECTION_TYPES)) {
    const ids = data[key].map(
      (record) => record.id ?? record.itemId ?? record.refId,
    );
    if (new Set(ids).size < ids.length) {
      throw new DataFormatError("duplicateRecord", `${key} repeats an ID`, key);
    }
  }
}

function assertPlantsMatchGoals({ goals, greenhousePlants }) {
  const unmatchedGoalIds = new Set(
    goals.filter(({ state }) => state === "completed").map(({ id }) => id),
  );
  const isEveryPlantValid = greenhousePlants.every((plant, index) => {
    const { shelfIndex, slotIndex } = getSlotAt(index);
    return (
      unmatchedGoalIds.delete(plant.goalId) &&
      plant.shelfIndex === shelfIndex &&
      plant.slotIndex === slotIndex
    );
  });
  if (!isEveryPlantValid || unmatchedGoalIds.size > 0) {
    throw new DataFormatError(
      "plantMismatch",
      "greenhousePlants do not match the completed goals",
    );
  }
}

function assertWithinLimits({ alarms, geoAlarms }) {
  const standardAlarms = alarms.filter(isStandardAlarm);
  if (
    standardAlarms.length > MAX_STORED_ALARM_COUNT ||
    countEnabled(standardAlarms) > MAX_ENABLED_ALARM_COUNT ||
    countEnabled(geoAlarms) > MAX_ENABLED_GEO_ALARM_COUNT
  ) {
    throw new DataFormatError(
      "limitExceeded",
      "alarms or geoAlarms exceed their limit",
    );
  }
}

/** Checks the rules that span records. data has passed assertValidData. */
export default function assertConsistentData(data, expectedBalance) {
  assertUniqueIds(data);
  assertPlantsMatchGoals(data);
  assertWithinLimits(data);
  const goalIndex = data.goals.findIndex(
    ({ createdAt, deadline }) => deadline <= createdAt,
  );
  if (goalIndex >= 0) {
    throw createInvalidFieldError(`goals[${goalIndex}].deadline`);
  }
  const balance = getBalance(data);
  if (balance !== expectedBalance || balance < 0) {
    throw new DataFormatError(
      "balanceMismatch",
      `coinTxns sum to ${balance}, expected ${expectedBalance}`,
    );
  }
}
