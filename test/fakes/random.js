import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

const ID_TEMPLATE = "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx";

export default function createFakeRandom(seed = 1) {
  const generator = mersenne(seed);
  const getRandom = () => uniformFloat64(generator);
  const createHexGroup = () =>
    Math.floor(getRandom() * 0x10000)
      .toString(16)
      .padStart(4, "0");

  return {
    getRandom,
    createId: () =>
      ID_TEMPLATE.replace(/x{3,4}/g, (group) =>
        createHexGroup().slice(0, group.length),
      ),
  };
}
