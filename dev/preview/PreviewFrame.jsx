import { SCENARIOS } from "../scenarios";
import HomeScreen from "../widget/HomeScreen";
import WidgetGallery from "../widget/WidgetGallery";
import { useActivityStore } from "./activityStore";

/** The width at which preview.css shows the panel. */
const PANEL_MEDIA_QUERY = "(min-width: 760px)";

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
  const bannerEntry = entries.find(({ isBackground }) => !isBackground);
  const { services } = window;
  const { widget, widgetSizes } = Object.fromEntries(new URLSearchParams(window.location.search));
  const hasHomeScreen =
    services.widgets.isSupported && window.matchMedia(PANEL_MEDIA_QUERY).matches;
  return (
    <div className="preview">
      <div className="preview-phone">
        {children}
        {widget && <WidgetGallery services={services} widgetStyle={widget} sizes={widgetSizes} />}
      </div>
      {bannerEntry && (
        <output key={bannerEntry.id} className="preview-banner">
          {bannerEntry.text}
        </output>
      )}
      <aside className="preview-panel">
        <h2>Scenario</h2>
        <nav>{Object.keys(SCENARIOS).map((name) => createLink("scenario", name))}</nav>
        <h2>Device language</h2>
        <nav>{["el", "en"].map((language) => createLink("language", language))}</nav>
        {hasHomeScreen && (
          <>
            <h2>Widgets (approximation)</h2>
            <HomeScreen services={services} />
          </>
        )}
        <h2>Phone activity</h2>
        {entries.length === 0 && <p>Calls, messages and shared files appear here.</p>}
        {entries.map(({ id, text }) => (
          <p key={id}>{text}</p>
        ))}
      </aside>
    </div>
  );
}
