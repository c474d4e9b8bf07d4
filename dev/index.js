import { registerRootComponent } from "expo";
import { Fragment } from "react";
import { Platform } from "react-native";

import App from "@/app/App";
import { createAppStore } from "@/store/createAppStore";

import { reportFontScale } from "./browser/fontScale";
import PhoneFrame from "./browser/PhoneFrame";
import { createDevelopmentServices } from "./createDevelopmentServices";
import DeveloperPanel from "./panel/DeveloperPanel";

const Frame = Platform.OS === "web" ? PhoneFrame : Fragment;

if (Platform.OS === "web") reportFontScale();

const services = createDevelopmentServices();
const { store } = createAppStore(services);

registerRootComponent(() => (
  <Frame>
    <App services={services} store={store}>
      <DeveloperPanel />
    </App>
  </Frame>
));
