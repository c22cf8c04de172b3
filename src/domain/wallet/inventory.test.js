import { buildContext, buildData, createId } from "~test/builders";

import { purchaseItem } from "./inventory";
import { getBalance } from "./wallet";

const buyItem = (data, itemId) =>
  purchaseItem(data, { itemId, purchaseId: createId() }, buildContext());

test("a purchase that would make the balance negative is refused", () => {
  expect(() => buyItem(buildData({ archivedBalance: 19 }), "tulip")).toThrow(
    "amount -20 exceeds the balance of 19",
  );
});

test("a pot is charged only once", () => {
  const data = buyItem(
    buyItem(buildData({ archivedBalance: 200 }), "wicker"),
    "wicker",
  );

  expect(getBalance(data)).toBe(130);
});
