import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Row from "~/components/Row";

/** commands maps a label to its function, or to a falsy value while it is unavailable. */
export default function CommandButtons({ commands }) {
  return (
    <Row canWrap gap={6}>
      {Object.entries(commands).map(([label, runCommand]) => (
        <Button
          key={label}
          label={label}
          variant={runCommand ? "tonal" : "inset"}
          disabled={!runCommand}
          isSmall
          style={styles.button}
          onPress={() => runCommand()}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
