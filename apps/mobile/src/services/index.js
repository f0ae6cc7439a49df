import { cityData } from "./cityData";
import { createId } from "./createId";
import { deviceLock } from "./deviceLock";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { haptics } from "./haptics";
import { imageEncoder } from "./imageEncoder";
import { keyValueStorage } from "./keyValueStorage";
import { openDatabase } from "./openDatabase";
import { openSystemSettings } from "./openSystemSettings";
import { photoPicker } from "./photoPicker";
import { scheduler } from "./scheduler";
import { sharing } from "./sharing";
import { createOpenMeteoSource } from "./weatherSource";

/** Returns the phone's services. Each one's file documents its interface. */
export function createDeviceServices() {
  return {
    cityData,
    createId,
    deviceLock,
    documentPicker,
    files,
    haptics,
    imageEncoder,
    keyValueStorage,
    openDatabase,
    openSystemSettings,
    photoPicker,
    scheduler,
    sharing,
    weatherSource: createOpenMeteoSource(),
  };
}
