import TASK_TYPES from "~/domain/tasks/taskTypes";

import OptionTile from "./OptionTile";
import Row from "./Row";

export default function TaskTypePicker({ value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Task">
      {Object.entries(TASK_TYPES).map(([taskType, { name, icon }]) => (
        <OptionTile
          key={taskType}
          label={name}
          icon={icon}
          isSelected={taskType === value}
          onPress={() => onChange(taskType)}
        />
      ))}
    </Row>
  );
}
