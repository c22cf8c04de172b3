import { armAlarm } from "~/domain/alarms/alarmModel";
import getNextOccurrences from "~/domain/alarms/getNextOccurrences";
import { ARRIVAL_AWARD } from "~/domain/geoAlarms/arrivals";
import {
  abandonGoal,
  completeGoal,
  plantGoal,
  reconcileGoals,
} from "~/domain/goals/goalTransitions";
import mathTask from "~/domain/tasks/mathTask";
import { recordSkillAttempt } from "~/domain/tasks/skillStatistics";
import {
  getCatalogItems,
  getOwnedQuantity,
  purchaseItem,
} from "~/domain/wallet/inventory";
import { appendCoinTxn, getBalance } from "~/domain/wallet/wallet";
import { sortBy } from "~/lib/collections";
import { pickInteger } from "~/lib/random";
import { addMilliseconds, DAY_MS, HOUR_MS } from "~/lib/time";
import { buildAlarm, buildData } from "~test/builders";
import createFakeRandom from "~test/fakes/random";

import createSampleRun from "./createSampleRun";

const MISS_PROBABILITY = 0.06;
const SKILL_ATTEMPT_COUNT = 40;
// Of every twelve goals, one withers and one is given up.
const FAILED_GOAL_INDEX = 9;
const ABANDONED_GOAL_INDEX = 7;

/**
 * Returns the data, with its whole history, after dayCount days of use that end at now.
 * Every day has two arrivals. alarms and goals hold editor values; goals are used in rotation.
 */
export default function createSampleData({
  now,
  dayCount,
  alarms,
  goals,
  goalIntervalDays,
  seed = 1,
}) {
  const random = createFakeRandom(seed);
  const { getRandom, createId } = random;
  const start = addMilliseconds(now, -dayCount * DAY_MS);
  const storedAlarms = alarms.map((values) =>
    armAlarm(
      buildAlarm({ ...values, id: createId(), createdAt: start.toISOString() }),
      now,
    ),
  );
  const history = { alarmRuns: [], coinTxns: [] };
  let data = buildData({ alarms: storedAlarms });

  function applyTransition(transition, input, instant) {
    data = transition(data, input, { now: new Date(instant), createId });
  }

  function addRuns(dayEnd, dayIndex) {
    const dueAlarms = storedAlarms
      .map((alarm) => ({
        alarm,
        occurrence: getNextOccurrences(
          alarm,
          addMilliseconds(dayEnd, -DAY_MS),
          1,
        )[0],
      }))
      .filter(({ alarm, occurrence }) => alarm.enabled && occurrence <= dayEnd);
    for (const dueAlarm of sortBy(dueAlarms, ({ occurrence }) => occurrence)) {
      const isMissed =
        getRandom() < MISS_PROBABILITY && dayIndex < dayCount - 5;
      const run = createSampleRun(
        { ...dueAlarm, isMissed, experience: dayIndex / dayCount },
        random,
      );
      history.alarmRuns.push(run);
      applyTransition(
        appendCoinTxn,
        { amount: run.coinsAwarded, reason: "alarm", refId: run.id },
        run.dismissedAt,
      );
    }
  }

  /** Buys the next item of the catalog in rotation, or the nearest cheaper one within the balance. */
  function obtainItem(kind, stride, instant) {
    const items = getCatalogItems(kind);
    const { id: itemId } = items
      .slice(0, ((data.goals.length * stride) % items.length) + 1)
      .findLast(
        (item) =>
          item.price <= getBalance(data) ||
          getOwnedQuantity(data.inventory, item.id) > 0,
      );
    applyTransition(purchaseItem, { itemId, purchaseId: createId() }, instant);
    return itemId;
  }

  function updateGoals(instant, dayIndex) {
    data = reconcileGoals(data, instant);
    data.goals.forEach(({ id, state }, index) => {
      if (state === "growing" && index % 12 === ABANDONED_GOAL_INDEX) {
        applyTransition(abandonGoal, id, instant);
      } else if (
        state === "due" &&
        index % 12 !== FAILED_GOAL_INDEX &&
        dayIndex < dayCount - 3
      ) {
        applyTransition(completeGoal, id, instant);
      }
    });
    const values = {
      ...goals[data.goals.length % goals.length],
      id: createId(),
    };
    applyTransition(
      plantGoal,
      {
        ...values,
        seedId: obtainItem("seed", 5, instant),
        potId: obtainItem("pot", 1, instant),
      },
      instant,
    );
  }

  for (let dayIndex = 1; dayIndex <= dayCount; dayIndex += 1) {
    const dayEnd = addMilliseconds(start, dayIndex * DAY_MS);
    addRuns(dayEnd, dayIndex);
    for (const hourCount of [14, 2]) {
      applyTransition(
        appendCoinTxn,
        { amount: ARRIVAL_AWARD, reason: "geo", refId: createId() },
        addMilliseconds(dayEnd, -hourCount * HOUR_MS),
      );
    }
    if (dayIndex % goalIntervalDays === 0) {
      updateGoals(dayEnd, dayIndex);
    }
    // Moving the transactions out of data keeps each simulated day equally quick.
    history.coinTxns.push(...sortBy(data.coinTxns, ({ at }) => Date.parse(at)));
    data = {
      ...data,
      archivedBalance: getBalance(data),
      coinTxns: [],
      pendingRewards: [],
    };
  }
  for (let index = 0; index < SKILL_ATTEMPT_COUNT; index += 1) {
    const item = mathTask.createItem({ difficulty: "easy", getRandom });
    const attempt = {
      item,
      isCorrect: getRandom() > 0.15,
      durationMs: pickInteger(getRandom, 4000, 12_000),
    };
    data = recordSkillAttempt(data, { difficulty: "easy", attempt });
  }
  return { ...data, ...history, archivedBalance: 0 };
}
