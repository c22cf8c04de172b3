import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import Card from "./Card";

/** A card with a divider between its children. */
export default function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
