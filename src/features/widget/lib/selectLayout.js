const MIN_READABLE_SCALE = 0.85;
const MAX_SCALE = 1.5;

/**
 * Each of `layouts` needs its `width` and `height` at scale 1. Returns the first that is readable
 * at `size`, else the one that shrinks least, with the `scale` at which it fits.
 */
export function selectLayout(layouts, size) {
  const scaledLayouts = layouts.map((layout) => ({
    ...layout,
    scale: Math.min(size.width / layout.width, size.height / layout.height, MAX_SCALE),
  }));
  return (
    scaledLayouts.find(({ scale }) => scale >= MIN_READABLE_SCALE) ??
    scaledLayouts.sort((first, second) => second.scale - first.scale)[0]
  );
}
