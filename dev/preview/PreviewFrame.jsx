import { SCENARIOS } from "../scenarios";
import { useActivityStore } from "./activityStore";

function createLink(name, value) {
  const parameters = new URLSearchParams(window.location.search);
  parameters.set(name, value);
  return (
    <a key={value} href={`?${parameters}`}>
      {value}
    </a>
  );
}

/**
 * On a wide window, shows the app at phone size beside a panel. On a narrow one, the app fills
 * the window and the latest activity appears briefly over it.
 */
export default function PreviewFrame({ children }) {
  const entries = useActivityStore((state) => state.entries);
  return (
    <div className="preview">
      <div className="preview-phone">{children}</div>
      {entries.length > 0 && (
        <output key={entries[0].id} className="preview-banner">
          {entries[0].text}
        </output>
      )}
      <aside className="preview-panel">
        <h2>Scenario</h2>
        <nav>{Object.keys(SCENARIOS).map((name) => createLink("scenario", name))}</nav>
        <h2>Device language</h2>
        <nav>{["el", "en"].map((language) => createLink("language", language))}</nav>
        <h2>Phone activity</h2>
        {entries.length === 0 && <p>Calls, messages and shared files appear here.</p>}
        {entries.map(({ id, text }) => (
          <p key={id}>{text}</p>
        ))}
      </aside>
    </div>
  );
}
