/* react-native-web ignores snapToOffsets, which aligns the time wheels on a phone. */
[data-testid$="-wheel"] > div {
  scroll-snap-type: y mandatory;
}

[data-testid="wheel-item"] {
  scroll-snap-align: center;
}

/* A phone has overlay scroll bars and draws no focus ring around text fields. */
[data-testid="phone-screen"] * {
  scrollbar-width: none;
}

[data-testid="phone-screen"] :is(input, textarea) {
  outline: none;
}

/* Keeps the Tab key out of the screens under an overlay. */
div:has(+ [data-testid="overlay"]),
div:has(+ [data-testid="overlay"]) * {
  visibility: hidden !important;
}
