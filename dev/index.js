// NativeWind reads its dark mode setting from this sheet, so it must load first.
import "../global.css";
import "./preview/browserCompatibility";
import "./preview/preview.css";

import { registerRootComponent } from "expo";

import App from "../src/app/App";
import { createPreviewServices } from "./preview/createPreviewServices";
import { applyFontScale } from "./preview/fontScale";
import PreviewFrame from "./preview/PreviewFrame";

const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
const services = createPreviewServices(parameters);

// Browser tests and the console control the fakes through this.
window.services = services;
applyFontScale(Number(parameters.fontScale ?? 1));

registerRootComponent(() => (
  <PreviewFrame>
    <App services={services} />
  </PreviewFrame>
));
