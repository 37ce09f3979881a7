import { screen, userEvent } from "@testing-library/react-native";
import { FRESH_INSTALL_ACCESS } from "../../../../dev/fakes/fakeLocationProvider";
import { createNodePorts } from "../../../../dev/fakes/nodePorts";
import { findInaccessibleControls, launchTestServices, renderApp } from "../../../../dev/testing/renderApp";

async function renderFreshInstall(path = "/") {
  const ports = createNodePorts();
  ports.location.store.setState({ access: FRESH_INSTALL_ACCESS });
  const services = await launchTestServices({ safetyAccepted: false }, ports);
  await renderApp(services, path);
  return services;
}

test("requests no permission before the rider accepts", async () => {
  const services = await renderFreshInstall();

  expect(services.location.store.getState().requests).toEqual([]);
});

test("requests foreground location, then shows the Speedometer", async () => {
  const services = await renderFreshInstall();

  await userEvent.press(screen.getByRole("button", { name: "I understand" }));

  expect(await screen.findByRole("button", { name: "Rides" })).toBeOnTheScreen();
  expect(services.location.store.getState().requests).toEqual(["foreground"]);
});

test("covers a screen that a link opens", async () => {
  await renderFreshInstall("/safety");

  expect(screen.getByRole("button", { name: "I understand" })).toBeOnTheScreen();
});

test("has a labelled 64 pt button", async () => {
  await renderFreshInstall();

  expect(findInaccessibleControls()).toEqual([]);
});
