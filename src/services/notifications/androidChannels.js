import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from "expo-notifications";

import ringtones from "~/assets/ringtones/ringtones.json";
import { findById } from "~/lib/collections";

// A channel's sound and usage are fixed at creation: a change needs a new version.
const CHANNEL_VERSION = "v1";
const ALARM_CHANNEL_PREFIX = `alarm_${CHANNEL_VERSION}_`;

const ORDINARY_CHANNELS = {
  default: {
    id: `reminders_${CHANNEL_VERSION}`,
    name: "Goal reminders",
    importance: AndroidImportance.HIGH,
  },
  none: {
    id: `silent_${CHANNEL_VERSION}`,
    name: "Silent notices",
    importance: AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
  },
};

const createdChannelIds = new Set();

function describeAlarmChannel(ringtoneId) {
  return {
    id: `${ALARM_CHANNEL_PREFIX}${ringtoneId}`,
    name: `Alarms: ${findById(ringtones, ringtoneId).name}`,
    importance: AndroidImportance.HIGH,
    sound: `${ringtoneId}.wav`,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, 700, 700],
  };
}

/** Resolves to the ID of the channel for a payload, which it creates on first use. */
export async function ensureChannel({ sound, ringtoneId }) {
  const { id, ...channel } =
    sound === "ringtone"
      ? describeAlarmChannel(ringtoneId)
      : ORDINARY_CHANNELS[sound];
  if (!createdChannelIds.has(id)) {
    await setNotificationChannelAsync(id, channel);
    createdChannelIds.add(id);
  }
  return id;
}

/** Resolves to an alarm channel that the user has blocked or silenced, if there is one. */
export async function findMutedAlarmChannel() {
  const channels = await getNotificationChannelsAsync();
  return channels.find(
    ({ id, importance, sound }) =>
      id.startsWith(ALARM_CHANNEL_PREFIX) &&
      (importance < AndroidImportance.DEFAULT || !sound),
  );
}
