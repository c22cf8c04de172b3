import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import lottieWasm from "@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm";
import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";

import appIcon from "~/assets/images/app/icon.png";

import "./browser.css";
import createPreviewSimulator from "./createPreviewSimulator";
import Preview from "./Preview";

// Lottie's browser player would otherwise load this file from a CDN.
setWasmUrl(Asset.fromModule(lottieWasm).uri);

// expo-audio ignores the promise of HTMLMediaElement.play(), which rejects on an early pause().
window.addEventListener("unhandledrejection", (event) => {
  if (event.reason?.name === "AbortError") {
    event.preventDefault();
  }
});

document.head.append(
  Object.assign(document.createElement("link"), {
    rel: "icon",
    href: Asset.fromModule(appIcon).uri,
  }),
);

const searchParams = new URLSearchParams(window.location.search);
const simulator = createPreviewSimulator(searchParams);
window.simulator = simulator;
simulator.launchApp();

registerRootComponent(function EarlybloomPreview() {
  return (
    <Preview
      simulator={simulator}
      hasSystemBars={searchParams.has("systemBars")}
    />
  );
});
