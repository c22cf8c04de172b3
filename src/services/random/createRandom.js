import uuid from "react-native-uuid";

export default function createRandom() {
  return { getRandom: Math.random, createId: () => uuid.v4() };
}
