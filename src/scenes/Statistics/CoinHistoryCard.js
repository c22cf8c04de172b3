import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import ListCard from "~/components/ListCard";
import ListRow from "~/components/ListRow";
import MonthSelector from "~/components/MonthSelector";
import Text from "~/components/Text";
import { getCatalogItem } from "~/domain/wallet/inventory";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import { getLocalDate } from "~/lib/time";

const PAGE_SIZE = 20;
const REASONS = {
  alarm: { icon: "alarm", title: "Alarm solved" },
  geo: { icon: "map-marker-radius-outline", title: "Arrived" },
  goal: { icon: "sprout-outline", title: "Goal completed" },
  purchase: { icon: "storefront-outline", title: "Purchase" },
};

export default function CoinHistoryCard({ coinTxns, monthProps, now }) {
  const { formatDayAndTime } = useCalendarPreferences();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const monthTxns = coinTxns
    .filter(({ at }) => getLocalDate(at).startsWith(monthProps.month))
    .reverse();

  function renderTxn({ id, amount, reason, refId, at }) {
    const { icon, title } = REASONS[reason];
    const item = reason === "purchase" && getCatalogItem(refId);
    return (
      <ListRow
        key={id}
        accessible
        testID="coin-row"
        icon={icon}
        title={item ? `${item.name} ${item.kind}` : title}
        description={formatDayAndTime(at, now)}
      >
        <Text
          variant="titleMedium"
          color={amount > 0 ? "success" : "onSurface"}
        >
          {amount > 0 ? `+${amount}` : `−${-amount}`}
        </Text>
      </ListRow>
    );
  }

  return (
    <ListCard>
      <MonthSelector {...monthProps} />
      {monthTxns.slice(0, rowCount).map(renderTxn)}
      {monthTxns.length > rowCount && (
        <Button
          variant="text"
          label="Show more"
          isSmall
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {monthTxns.length === 0 && (
        <Text color="onSurfaceVariant" isCentered style={styles.emptyMessage}>
          No coins this month. Earn them by solving alarms, arriving at places
          and completing goals.
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: 20 },
});
