import { registerRootComponent } from "expo";
import { createRoot } from "@/app/root";
import { createDeviceServices } from "@/services";

const services = createDeviceServices();

// Hermes has no global crypto, and ical-generator calls crypto.randomUUID().
globalThis.crypto ??= { randomUUID: services.createId };

registerRootComponent(createRoot(services));
