import { registerRootComponent } from "expo";
import { createRoot } from "@/app/root";
import { createDeviceServices } from "@/services";
import { registerFonts } from "./fonts";
import { fillEmptyInstall } from "./sample/fillEmptyInstall";
import { createStandIns } from "./standIns";

async function startApp() {
  const searchParams = new URLSearchParams(location.search);
  const services = {
    ...createDeviceServices(),
    ...createStandIns(searchParams),
  };

  registerFonts();
  if (searchParams.has("sample")) {
    await fillEmptyInstall(services, {
      recordCount: Number(searchParams.get("sample")),
      segmentCount: Number(searchParams.get("segments")),
      hasPhotos: searchParams.has("photos"),
    });
  }
  registerRootComponent(createRoot(services));
}

// With DevTools attached, a request from top-level code reparses the whole bundle.
queueMicrotask(startApp);
