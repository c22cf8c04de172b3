import createFakeRandom from "~test/fakes/random";

import TASK_TYPES from "./taskTypes";

test.each(Object.keys(TASK_TYPES))(
  "a %s item never repeats the previous item",
  (taskType) => {
    const createItem = (previousItem) =>
      TASK_TYPES[taskType].createItem({
        difficulty: "easy",
        getRandom: createFakeRandom(7).getRandom,
        previousItem,
      });
    const firstItem = createItem();

    expect(createItem(firstItem)).not.toEqual(firstItem);
  },
);
