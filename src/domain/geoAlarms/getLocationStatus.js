/** Returns "active", "foregroundOnly" or "inactive" for the permission of the location service. */
export default function getLocationStatus({
  access,
  isPrecise,
  isServiceEnabled,
}) {
  if (access === "denied" || !isPrecise || !isServiceEnabled) {
    return "inactive";
  }
  return access === "always" ? "active" : "foregroundOnly";
}
