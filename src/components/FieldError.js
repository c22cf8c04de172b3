import Text from "./Text";
import useAnnouncement from "./useAnnouncement";

export default function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" color="error" style={style}>
      {message}
    </Text>
  );
}
