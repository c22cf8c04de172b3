import createAudio from "./audio/createAudio";
import createIosDiagnostics from "./diagnostics/createIosDiagnostics";
import TileMap from "./map/TileMap";
import createNotifier from "./notifications/createNotifier";

export default function createIosServices() {
  return {
    audio: createAudio(),
    diagnostics: createIosDiagnostics(),
    notifier: createNotifier(),
    TileMap,
  };
}
