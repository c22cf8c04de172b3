const PLACES = [
  {
    name: "Central Station",
    lat: 48.1402,
    lng: 11.5583,
    kind: "station",
    region: "Bavaria, DE",
  },
  {
    name: "Munich Airport (MUC)",
    lat: 48.3538,
    lng: 11.7861,
    kind: "airport",
    region: "Bavaria, DE",
  },
];

export default function createFakeGeocoder() {
  return {
    search: async (text) =>
      PLACES.filter(({ name }) =>
        name.toLowerCase().includes(text.toLowerCase()),
      ),
  };
}
