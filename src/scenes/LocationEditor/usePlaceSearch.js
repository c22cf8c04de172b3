import { useEffect, useEffectEvent, useState } from "react";

import parseCoordinates from "~/domain/geoAlarms/parseCoordinates";
import useIsOnline from "~/hooks/useIsOnline";
import useServices from "~/hooks/useServices";
import { formatCoordinates } from "~/lib/format";
import logError from "~/lib/logError";
import { SECOND_MS } from "~/lib/time";

const DEBOUNCE_DELAY_MS = 200;
const SEARCH_TIMEOUT_MS = 8 * SECOND_MS;
const MIN_QUERY_LENGTH = 2;

/** Returns { status, places }. status is "idle", "searching", "finished" or "unavailable". */
export default function usePlaceSearch(text, origin) {
  const { geocoder } = useServices();
  const isOnline = useIsOnline();
  const [response, setResponse] = useState({
    query: null,
    status: "idle",
    places: [],
  });
  const query = text.trim();
  const coordinates = parseCoordinates(query);
  const shouldSearch =
    isOnline && !coordinates && query.length >= MIN_QUERY_LENGTH;
  // A new position alone does not repeat the search.
  const searchPlaces = useEffectEvent(async () =>
    geocoder.search(query, origin),
  );

  useEffect(() => {
    if (!shouldSearch) {
      return undefined;
    }
    let isPending = true;
    function finishSearch(status, places = []) {
      if (isPending) {
        isPending = false;
        setResponse({ query, status, places });
      }
    }
    async function runSearch() {
      try {
        finishSearch("finished", await searchPlaces());
      } catch (error) {
        logError("geocoder.search", error);
        finishSearch("unavailable");
      }
    }
    const timeoutIds = [
      setTimeout(runSearch, DEBOUNCE_DELAY_MS),
      setTimeout(
        () => finishSearch("unavailable"),
        DEBOUNCE_DELAY_MS + SEARCH_TIMEOUT_MS,
      ),
    ];
    return () => {
      isPending = false;
      timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    };
  }, [query, shouldSearch]);

  if (coordinates) {
    return {
      status: "finished",
      places: [
        {
          ...coordinates,
          name: formatCoordinates(coordinates),
          kind: "coordinates",
        },
      ],
    };
  }
  if (!shouldSearch) {
    return { status: isOnline ? "idle" : "unavailable", places: [] };
  }
  if (response.query === query) {
    return response;
  }
  // While the user types on, the previous results stay to avoid flicker.
  return {
    status: "searching",
    places: query.startsWith(response.query) ? response.places : [],
  };
}
