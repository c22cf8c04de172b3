const RINGTONE_SOURCES = {
  first_light: require("./first_light.wav"),
  dewdrops: require("./dewdrops.wav"),
  garden_waltz: require("./garden_waltz.wav"),
  dawn_chorus: require("./dawn_chorus.wav"),
  porch_swing: require("./porch_swing.wav"),
  island_sun: require("./island_sun.wav"),
  bell_tower: require("./bell_tower.wav"),
  rise_and_shine: require("./rise_and_shine.wav"),
};

export default RINGTONE_SOURCES;
