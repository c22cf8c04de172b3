import logError from "~/lib/logError";

/*
 * On Android, each location event of a closed app can start a new JavaScript runtime.
 * The anchor tells that runtime whether the device has moved since the previous one.
 */
const ANCHOR_KEY = "motionAnchor";

/** Resolves to null if there is no readable anchor; the device then counts as moving. */
export async function readMotionAnchor(storage) {
  try {
    return JSON.parse(await storage.getItem(ANCHOR_KEY));
  } catch (error) {
    logError("readMotionAnchor", error);
    return null;
  }
}

export function writeMotionAnchor(storage, anchor) {
  return anchor
    ? storage.setItem(ANCHOR_KEY, JSON.stringify(anchor))
    : storage.multiRemove([ANCHOR_KEY]);
}
