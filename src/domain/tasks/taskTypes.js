import mathTask from "./mathTask";
import memoryTask from "./memoryTask";
import typingTask from "./typingTask";

/**
 * A task type has:
 * - name and icon, shown to the user
 * - itemCount: the number of items that stop an alarm
 * - createItem({ difficulty, getRandom, previousItem, skillStatistics, goalTitles }):
 *   a serializable item unlike previousItem
 * - isAnswerCorrect(item, answer)
 * - getItemSize(item): problems, tiles or characters, summed in a run's solvedItemSize
 * - metricName and measureRun(run): the value that the trend chart shows
 */
const TASK_TYPES = { math: mathTask, memory: memoryTask, typing: typingTask };

export default TASK_TYPES;
