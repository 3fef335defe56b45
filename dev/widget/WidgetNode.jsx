const GRAVITY = {
  horizontalMask: 7,
  centerHorizontal: 1,
  verticalMask: 112,
  centerVertical: 16,
  bottom: 80,
};
const ALIGNMENTS = {
  [GRAVITY.centerHorizontal]: "center",
  [GRAVITY.centerVertical]: "center",
  [GRAVITY.bottom]: "flex-end",
};
/** Android makes a one-line text as high as the font's bounding box. This is Commissioner's. */
const FONT_HEIGHT_EM = 1.4645;

function formatEdges(edges) {
  return edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;
}

function getLayoutStyle(props) {
  const isRow = props.orientation === "HORIZONTAL";
  const horizontal = ALIGNMENTS[props.gravity & GRAVITY.horizontalMask] ?? "flex-start";
  const vertical = ALIGNMENTS[props.gravity & GRAVITY.verticalMask] ?? "flex-start";
  return {
    flexGrow: props.weight,
    flexDirection: isRow ? "row" : "column",
    justifyContent: isRow ? horizontal : vertical,
    alignItems: isRow ? vertical : horizontal,
    gap: props.separator?.size,
    width: props.width === "match_parent" ? "100%" : props.width,
    height: props.height === "match_parent" ? "100%" : props.height,
    margin: formatEdges(props.margin),
    padding: formatEdges(props.padding),
    borderRadius: props.borderRadius?.topLeft,
    background: props.backgroundColor,
  };
}

function getTextStyle({ color, fontFamily, fontSize, lineHeight = fontSize, maxLines }) {
  return {
    color,
    fontFamily,
    fontSize,
    lineHeight: `${lineHeight}px`,
    marginBlock: (fontSize * FONT_HEIGHT_EM - lineHeight) / 2,
    WebkitLineClamp: maxLines,
  };
}

/** Approximates in HTML one node of the tree that Android receives. */
export default function WidgetNode({ node: { type, props, children } }) {
  switch (type) {
    case "LinearLayoutWidget":
      return (
        <div className="widget-layout" style={getLayoutStyle(props)}>
          {children.map((child, index) => (
            <WidgetNode key={index} node={child} />
          ))}
        </div>
      );
    case "TextWidget":
      return (
        <div className="widget-text" style={getTextStyle(props)}>
          {props.text}
        </div>
      );
    case "ImageWidget":
      // In a browser an imported image is an object, which the library takes for a URI.
      return (
        <img
          alt=""
          src={props.image.uri.uri}
          style={{ width: props.imageWidth, height: props.imageHeight }}
        />
      );
    default:
      throw new RangeError(`node type "${type}" has no approximation`);
  }
}
