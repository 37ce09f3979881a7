import { registerRootComponent } from "expo";
import { createRoot } from "react-dom/client";
import { App } from "../../src/App";
import { PANEL_ELEMENT_ID } from "./hostPage";
import { createSimulator, type Simulator } from "./simulator";
import { SimulatorPanel } from "./SimulatorPanel";

declare global {
  interface Window {
    /** For the Playwright tests and the browser's console. */
    simulator: Simulator;
  }
}

export function launchPreviewApp(): void {
  const simulator = createSimulator();
  window.simulator = simulator;
  registerRootComponent(() => <App services={simulator.services} routeMap={simulator.routeMap} />);
  mountSimulatorPanel(simulator);
}

/** Each launch replaces the panel of the previous one. A page without the host around it has no panel. */
function mountSimulatorPanel(simulator: Simulator): void {
  const hostDocument = window.parent.document;
  const container = hostDocument.createElement("aside");
  hostDocument.getElementById(PANEL_ELEMENT_ID)?.replaceChildren(container);
  if (container.isConnected) createRoot(container).render(<SimulatorPanel simulator={simulator} />);
}
