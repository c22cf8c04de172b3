/** Pairs of theme color names for a tinted container and the text on it. */
const TONES = {
  primary: { containerColor: "primaryContainer", contentColor: "primary" },
  success: { containerColor: "successContainer", contentColor: "success" },
  warning: { containerColor: "warningContainer", contentColor: "warning" },
  tertiary: { containerColor: "tertiaryContainer", contentColor: "tertiary" },
  error: { containerColor: "errorContainer", contentColor: "error" },
  neutral: { containerColor: "background", contentColor: "onSurfaceVariant" },
};

export default TONES;
