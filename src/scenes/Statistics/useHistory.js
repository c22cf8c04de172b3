import { useEffect, useState } from "react";

import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import logError from "~/lib/logError";
import { addMonths, getLocalDate, getMonth } from "~/lib/time";

const PRECEDING_MONTH_COUNT = 2;

function getFirstMonth({ archivedMonths, alarmRuns, coinTxns }) {
  const dates = [
    archivedMonths[0],
    alarmRuns[0]?.localDate,
    coinTxns[0] && getLocalDate(coinTxns[0].at),
  ];
  return dates.filter(Boolean).map(getMonth).sort()[0];
}

/**
 * Loads only the history around month, so the cost does not grow with the years. The
 * preceding months feed the trends; the next is needed because archives use UTC months.
 */
export default function useHistory(month) {
  const { readHistory } = useActions();
  const recentHistory = useAppStore(({ data }) => [
    data.alarmRuns,
    data.coinTxns,
  ]);
  const [result, setResult] = useState({ history: null, hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  // Reads resolve in the order of their requests, so the last result is the current one.
  useEffect(() => {
    const firstMonth = addMonths(month, -PRECEDING_MONTH_COUNT);
    const lastMonth = addMonths(month, 1);
    readHistory(
      (archivedMonth) =>
        archivedMonth >= firstMonth && archivedMonth <= lastMonth,
    ).then(
      (history) =>
        setResult({
          history: { ...history, firstMonth: getFirstMonth(history) },
          hasFailed: history.isIncomplete,
        }),
      (error) => {
        logError("readHistory", error);
        setResult({ history: null, hasFailed: true });
      },
    );
  }, [month, readHistory, recentHistory, retryCount]);

  return { ...result, reloadHistory: () => setRetryCount(retryCount + 1) };
}
