import { Image } from "expo-image";

import coinSource from "~/assets/images/coin.webp";

export default function CoinImage({ size = 20 }) {
  return (
    <Image
      aria-hidden
      source={coinSource}
      style={{ width: size, height: size }}
    />
  );
}
