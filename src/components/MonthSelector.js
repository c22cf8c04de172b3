import moment from "moment";

import { addMonths } from "~/lib/time";

import IconButton from "./IconButton";
import Row from "./Row";
import Text from "./Text";

/** Months are "YYYY-MM". */
export default function MonthSelector({
  month,
  minMonth,
  maxMonth,
  onMonthChange,
}) {
  return (
    <Row isSpread>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        disabled={month <= minMonth}
        onPress={() => onMonthChange(addMonths(month, -1))}
      />
      <Text variant="titleMedium">{moment(month).format("MMMM YYYY")}</Text>
      <IconButton
        icon="chevron-right"
        label="Next month"
        disabled={month >= maxMonth}
        onPress={() => onMonthChange(addMonths(month, 1))}
      />
    </Row>
  );
}
