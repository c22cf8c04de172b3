import mathTask from "./mathTask";
import memoryTask from "./memoryTask";
import typingTask from "./typingTask";

/**
 * A task type has:
 * - name and icon, shown to the user
 * - itemCount: the number of items that stop an alarm
 * - createItem({ difficulty, getRandom, previousItem }): a serializable item unlike previousItem
 * - isAnswerCorrect(item, answer)
 * - getItemSize(item): problems, tiles or characters, for statistics
 */
const TASK_TYPES = { math: mathTask, memory: memoryTask, typing: typingTask };

export default TASK_TYPES;
