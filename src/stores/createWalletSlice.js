import { purchaseItem } from "~/domain/wallet/inventory";
import { dismissReward } from "~/domain/wallet/wallet";

export default function createWalletSlice({ createAction }) {
  return {
    dismissReward: createAction(dismissReward),
    purchaseItem: createAction(purchaseItem),
  };
}
