import { registerRootComponent } from "expo";

import App from "@/app/App";
import { assertReleaseConfig, readConfig } from "@/config";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import PlaceholderAdSlot from "@/services/device/PlaceholderAdSlot";
import { unavailableStoreClient } from "@/services/device/unavailableStoreClient";
import { createAppStore } from "@/store/createAppStore";

const config = readConfig();
assertReleaseConfig(config);

const services = {
  ...createDeviceServices(config),
  AdSlot: PlaceholderAdSlot,
  storeClient: unavailableStoreClient,
};
const { store } = createAppStore(services);

registerRootComponent(() => <App services={services} store={store} />);
