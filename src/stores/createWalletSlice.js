import { dismissReward } from "~/domain/wallet/wallet";

export default function createWalletSlice({ createAction }) {
  return { dismissReward: createAction(dismissReward) };
}
