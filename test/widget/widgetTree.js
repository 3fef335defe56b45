export const SQUARE_SIZE = { width: 168, height: 168 };
export const WIDE_SIZE = { width: 350, height: 140 };

function listNodes(tree) {
  return [tree, ...tree.children.flatMap(listNodes)];
}

/** Returns the lines of text in the latest of a widget's `drawings`. */
export function listLines(drawings) {
  return listNodes(drawings.at(-1).light).flatMap(({ props }) => props.text?.split("\n") ?? []);
}
