/** The displayed notifications. Every library lists all entries but removes only its own. */
export default function createNotificationTray() {
  const entriesByKey = new Map();

  return {
    getEntries: () => [...entriesByKey.values()],
    addEntry(entry) {
      entriesByKey.set(`${entry.library}/${entry.id}`, entry);
    },
    removeEntry(library, id) {
      entriesByKey.delete(`${library}/${id}`);
    },
  };
}
