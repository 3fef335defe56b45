import CountsWidget from "./CountsWidget";
import NamesWidget from "./NamesWidget";

/**
 * Android shows the element of the system's theme. The library calls the components of this
 * directory as plain functions, so they use no hooks, fragments or class names.
 */
export function renderWidget(content, size) {
  const Widget = content.style === "B" ? CountsWidget : NamesWidget;
  return {
    light: <Widget content={content} size={size} theme="light" />,
    dark: <Widget content={content} size={size} theme="dark" />,
  };
}
