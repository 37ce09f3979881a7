export const PHONE_FRAME_NAME = "phone";
export const PANEL_ELEMENT_ID = "simulator-panel";

const HOST_STYLES = `
  body { background: #cbd5e1; overflow: auto; font: 14px system-ui, sans-serif; color: #0f172a; }
  #root { display: flex; flex-flow: row wrap; gap: 32px; justify-content: center; align-items: flex-start; padding: 24px; height: auto; }
  iframe { box-sizing: content-box; border: 10px solid #0f172a; border-radius: 36px; background: #000; }
  aside { width: 340px; display: grid; gap: 12px; }
  aside h1 { font-size: 18px; font-weight: 700; }
  aside section { display: grid; gap: 8px; padding: 12px; border-radius: 12px; background: #fff; }
  aside h2 { font-size: 12px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; color: #475569; }
  aside label { display: flex; justify-content: space-between; align-items: center; gap: 12px; }
  aside button, aside select { padding: 4px 10px; border: 1px solid #64748b; border-radius: 8px; background: #f8fafc; font: inherit; }
  aside output { padding: 8px 12px; border-radius: 8px; background: #0f172a; color: #fff; }
`;

/** The page around the phone. The app in the frame renders the simulator panel into it. */
export function renderHostPage(): void {
  const style = Object.assign(document.createElement("style"), { textContent: HOST_STYLES });
  const panel = Object.assign(document.createElement("div"), { id: PANEL_ELEMENT_ID });
  const frame = Object.assign(document.createElement("iframe"), {
    name: PHONE_FRAME_NAME,
    title: "Tarmark",
    src: window.location.href,
    width: "390",
    height: "844",
  });
  document.head.append(style);
  document.getElementById("root")?.append(frame, panel);
}
