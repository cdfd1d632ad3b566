import { Linter } from 'eslint';
import esquery from 'esquery';

/** Parses `{ [path]: text }` into syntax trees with parent links and scopes. */
export function parseSources(textsByPath) {
  const linter = new Linter();
  const filesByTree = new Map();
  for (const [path, text] of Object.entries(textsByPath)) {
    const syntaxError = linter.verify(text, {}).find(({ fatal }) => fatal);
    if (syntaxError) throw new Error(`Cannot parse path=${path}: ${syntaxError.message}`);
    const sourceCode = linter.getSourceCode();
    filesByTree.set(sourceCode.ast, { path, sourceCode });
  }
  const nodesBySelector = new Map();
  const getFile = (node) => filesByTree.get(node) ?? getFile(node.parent);

  return {
    getLocation: (node) => `${getFile(node).path}:${node.loc.start.line}`,

    findNodes(selector) {
      if (!nodesBySelector.has(selector)) {
        nodesBySelector.set(
          selector,
          [...filesByTree.keys()].flatMap((tree) => esquery(tree, selector)),
        );
      }
      return nodesBySelector.get(selector);
    },

    findVariable(identifier) {
      let scope = getFile(identifier).sourceCode.getScope(identifier);
      while (scope && !scope.set.has(identifier.name)) scope = scope.upper;
      return scope?.set.get(identifier.name);
    },
  };
}
