/** Each state has URL parameters of the preview, and prepare(page), which navigates to it. */
module.exports = {
  ...require("./alarmStates"),
  ...require("./goalStates"),
  ...require("./locationStates"),
  ...require("./progressStates"),
  ...require("./settingsStates"),
};
