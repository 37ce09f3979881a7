import type { StoreApi } from "zustand/vanilla";

/** Keeps the given fields of a store in the browser, so that they outlive the app as a phone's state does. */
export function persistStore<State extends object>(
  key: string,
  store: StoreApi<State>,
  fields: (keyof State)[],
): void {
  const storedJson = localStorage.getItem(key);
  if (storedJson) store.setState(JSON.parse(storedJson) as Partial<State>);
  store.subscribe((state) => {
    localStorage.setItem(
      key,
      JSON.stringify(Object.fromEntries(fields.map((field) => [field, state[field]]))),
    );
  });
}
