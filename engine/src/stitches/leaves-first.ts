/** A node of a spanning tree, and the neighbour that leads from it towards the root. */
export interface Branch<Node> {
  node: Node;
  parent?: Branch<Node>;
  children: Branch<Node>[];
}

/**
 * An order for sewing a connected graph from `start` to `root`. Children come before their parent, so whatever is
 * unsewn stays connected, and all travel can run through it. Siblings keep the order that `neighboursOf` gives.
 */
export function leavesFirst<Node>(
  root: Node,
  start: Node,
  neighboursOf: (node: Node, parent?: Node) => Node[],
): Branch<Node>[] {
  const branches = new Map<Node, Branch<Node>>([[root, { node: root, children: [] }]]);
  for (const parent of branches.values()) {
    for (const node of neighboursOf(parent.node, parent.parent?.node)) {
      if (branches.has(node)) continue;
      const child = { node, parent, children: [] };
      branches.set(node, child);
      parent.children.push(child);
    }
  }
  for (let branch = branches.get(start); branch?.parent; branch = branch.parent) {
    const { children } = branch.parent;
    children.unshift(...children.splice(children.indexOf(branch), 1));
  }
  const reversed: Branch<Node>[] = [];
  for (const stack = [branches.get(root)!]; stack.length > 0;) {
    const branch = stack.pop()!;
    reversed.push(branch);
    stack.push(...branch.children);
  }
  return reversed.reverse();
}
