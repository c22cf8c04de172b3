import DomainError from "~/domain/DomainError";
import { sumBy } from "~/lib/collections";

export function getBalance({ archivedBalance, coinTxns }) {
  return archivedBalance + sumBy(coinTxns, (coinTxn) => coinTxn.amount);
}

/** Every change of the balance goes through this function. An amount of 0 records nothing. */
export function appendCoinTxn(
  data,
  { amount, reason, refId },
  { now, createId },
) {
  if (amount === 0) {
    return data;
  }
  const balance = getBalance(data);
  if (balance + amount < 0) {
    throw new DomainError(
      "insufficientBalance",
      `amount ${amount} exceeds the balance of ${balance}`,
    );
  }
  const coinTxn = {
    id: createId(),
    amount,
    reason,
    refId,
    at: now.toISOString(),
  };
  return { ...data, coinTxns: [...data.coinTxns, coinTxn] };
}

/** Pays reward ({ amount, reason, refId }) and queues it for the Reward scene. */
export function grantReward(data, reward, context) {
  return {
    ...appendCoinTxn(data, reward, context),
    pendingRewards: [...data.pendingRewards, reward],
  };
}

export function dismissReward(data, refId) {
  return {
    ...data,
    pendingRewards: data.pendingRewards.filter(
      (reward) => reward.refId !== refId,
    ),
  };
}
