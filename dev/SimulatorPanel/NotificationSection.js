import moment from "moment";
import { View } from "react-native";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";

const MAX_ROW_COUNT = 20;

export default function NotificationSection({ title, notifications, onTap }) {
  return (
    <Card title={`${title} notifications (${notifications.length})`}>
      {notifications.length > 0 && (
        <View>
          {notifications.slice(0, MAX_ROW_COUNT).map(({ id, at, payload }) => (
            <ListRow
              key={id}
              title={payload.title}
              value={moment(at).format("ddd D MMM HH:mm:ss")}
              description={`${payload.kind} · ${payload.ringtoneId ?? payload.sound}`}
              trailingIcon="gesture-tap"
              onPress={onTap && (() => onTap(id))}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
