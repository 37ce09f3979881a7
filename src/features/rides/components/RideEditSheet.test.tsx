import "@shopify/flash-list/jestSetup";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { storeRide } from "../../../../dev/samples/storeRide";
import { findInaccessibleControls, launchTestServices, renderApp } from "../../../../dev/testing/renderApp";

function pressButton(name: string) {
  return userEvent.press(screen.getByRole("button", { name }));
}

function typeName(name: string) {
  return fireEvent.changeText(screen.getByLabelText("Name"), name);
}

function lockEditing(services) {
  return act(async () => services.recordingStore.setState({ isEditingLocked: true }));
}

async function openMenu(settings = {}) {
  const services = await launchTestServices(settings);
  await storeRide(services);
  await renderApp(services, "/rides");
  await fireEvent(await screen.findByRole("button", { name: /^Coast road/ }), "longPress");
  return services;
}

async function openStep(buttonName: "Rename" | "Delete", settings = {}) {
  const services = await openMenu(settings);
  await pressButton(buttonName);
  return services;
}

test("disables the menu's Rename and Delete while editing is locked", async () => {
  await lockEditing(await openMenu());

  expect(screen.getAllByRole("button", { name: /^(Rename|Delete)$/, disabled: true })).toHaveLength(2);
  expect(screen.getByText("Available when stopped")).toBeOnTheScreen();
});

test.each([
  ["Rename", "Save"],
  ["Delete", "Delete"],
])("applies the lock inside the open %s step", async (stepName, confirmationName) => {
  await lockEditing(await openStep(stepName));

  expect(screen.getByRole("button", { name: confirmationName })).toBeDisabled();
  expect(screen.getByText("Available when stopped")).toBeOnTheScreen();
});

test.each(["Rename", "Delete"])("has labelled 64 pt controls in the %s step", async (stepName) => {
  await openStep(stepName);

  expect(findInaccessibleControls()).toEqual([]);
});

describe("rename", () => {
  test("shows the new name in the list", async () => {
    await openStep("Rename");
    await typeName("Lake loop");

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /^Lake loop/ })).toBeOnTheScreen();
  });

  test.each([
    [" ", "Enter a name for this ride."],
    ["a".repeat(61), "Use 60 characters or fewer."],
  ])("says why it refuses %j", async (name, expectedError) => {
    await openStep("Rename");
    await typeName(name);

    await pressButton("Save");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test("keeps the text after a failed save", async () => {
    const services = await openStep("Rename");
    await typeName("Lake loop");
    services.sqlFaults.isWriteFailing = true;

    await pressButton("Save");

    expect(await screen.findByText(/^The name couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lake loop");
  });

  test("asks before the back action discards the text", async () => {
    await openStep("Rename");
    await typeName("Lake loop");

    const [modal] = screen.container.queryAll((element) => element.type === "Modal");
    await fireEvent(modal, "requestClose");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lake loop");
  });

  test("uses a dark keyboard and an amber caret in Night", async () => {
    await openStep("Rename", { theme: "night" });

    expect(screen.getByLabelText("Name").props).toMatchObject({
      keyboardAppearance: "dark",
      cursorColor: "#e08a1e",
    });
  });
});

describe("delete", () => {
  test("removes the ride from the list", async () => {
    await openStep("Delete");

    await pressButton("Delete");

    expect(await screen.findByText(/^No rides yet/)).toBeOnTheScreen();
  });

  test("keeps the ride on Cancel", async () => {
    const services = await openStep("Delete");

    await pressButton("Cancel");

    expect(await services.database.getAll("SELECT name FROM rides")).toEqual([{ name: "Coast road" }]);
  });

  test("reports a failure", async () => {
    const services = await openStep("Delete");
    services.sqlFaults.isWriteFailing = true;

    await pressButton("Delete");

    expect(await screen.findByText("The ride couldn’t be deleted. Try again.")).toBeOnTheScreen();
  });
});
