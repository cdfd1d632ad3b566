import esquery from 'esquery';

const UNKNOWN_NODE = { type: 'Unknown' };
const ITERATION_METHODS = ['map', 'flatMap', 'forEach'];

export const getMethodName = (node) => node.callee?.property?.name;
const createArrayNode = (elements) => ({ type: 'ArrayExpression', elements });
const getKeyName = ({ key }) => key?.name ?? key?.value;
const getFunctionName = ({ id, parent }) => id?.name ?? parent.id?.name ?? getKeyName(parent);
const getEnclosingFunction = ({ parent }) => (parent.params ? parent : getEnclosingFunction(parent));

/**
 * Follows an expression through variables, parameters, loops, imports and function results to the node that produces
 * its value. Where several are possible, `selectOption(key, options)` decides, once for each key.
 */
function createResolver({ findNodes, findVariable }, selectOption) {
  const activeIdentifiers = new Set();
  const argumentsByReducer = new Map();

  function getElements(node) {
    const array = resolveNode(node);
    if (array.type !== 'ArrayExpression') return [UNKNOWN_NODE];
    return array.elements.flatMap((element) =>
      element.type === 'SpreadElement' ? getElements(element.argument) : [element],
    );
  }

  /** Returns undefined if the object has no such property. */
  function getProperty(node, name) {
    const object = resolveNode(node);
    if (object.type !== 'ObjectExpression') return UNKNOWN_NODE;
    const ownProperty = object.properties.find((property) => getKeyName(property) === name);
    if (ownProperty) return ownProperty.value;
    const spreads = object.properties.filter(({ type }) => type === 'SpreadElement');
    return spreads.map(({ argument }) => getProperty(argument, name)).findLast(Boolean);
  }

  function getArguments(functionNode) {
    const { parent } = functionNode;
    if (argumentsByReducer.has(functionNode)) return argumentsByReducer.get(functionNode);
    if (ITERATION_METHODS.includes(getMethodName(parent)))
      return [selectOption(parent, getElements(parent.callee.object))];
    const calls = findNodes('CallExpression').filter(
      ({ callee }) =>
        callee.name && callee.name === getFunctionName(functionNode) && findFunctions(callee).includes(functionNode),
    );
    return selectOption(functionNode, calls).arguments ?? [];
  }

  const getCallArguments = (call) => getElements(createArrayNode(call.arguments));

  /** For `list.reduce((result, element) => result.method(...), start)`: the method's arguments for each element. */
  function getReducerArguments({ callee, arguments: [reducer] }) {
    return getElements(callee.object).map((element) => {
      argumentsByReducer.set(reducer, [UNKNOWN_NODE, element]);
      return getCallArguments(reducer.body).map(resolveNode);
    });
  }

  function getBoundValue(pattern) {
    const { parent } = pattern;
    if (parent.params) return getArguments(parent)[parent.params.indexOf(pattern)];
    if (parent.type === 'RestElement' && parent.parent.params) {
      return createArrayNode(getArguments(parent.parent).slice(parent.parent.params.length - 1));
    }
    if (parent.type === 'AssignmentPattern') return getBoundValue(parent) ?? parent.right;
    if (parent.type === 'Property') return getProperty(getBoundValue(parent.parent), getKeyName(parent));
    if (parent.type === 'ArrayPattern') return getElements(getBoundValue(parent))[parent.elements.indexOf(pattern)];
    if (parent.type === 'ImportSpecifier') {
      const exports = findNodes('ExportNamedDeclaration > VariableDeclaration > VariableDeclarator');
      return exports.find(({ id }) => id.name === parent.imported.name)?.init;
    }
    const loop = parent.parent.parent;
    return loop?.type === 'ForOfStatement' ? selectOption(loop, getElements(loop.right)) : parent.init;
  }

  function resolveIdentifier(identifier) {
    const variable = findVariable(identifier);
    if (!variable?.defs.length || activeIdentifiers.has(identifier)) return UNKNOWN_NODE;
    const earlierAssignments = variable.references
      .filter(
        ({ init, writeExpr, identifier: target }) => !init && writeExpr && target.parent.range[1] < identifier.range[0],
      )
      .map(({ writeExpr }) => writeExpr);
    activeIdentifiers.add(identifier);
    const values = [getBoundValue(variable.defs[0].name), ...earlierAssignments];
    const value = resolveNode(values.length === 1 ? values[0] : selectOption(identifier, values));
    activeIdentifiers.delete(identifier);
    return value;
  }

  function findFunctions(callee) {
    const [definition] = findVariable(callee)?.defs ?? [];
    const isDynamicImport = definition?.node.init?.type === 'AwaitExpression';
    if (definition?.type === 'ImportBinding' || isDynamicImport) {
      const selector =
        'ExportNamedDeclaration > :function, ExportNamedDeclaration > * > VariableDeclarator > :function';
      return findNodes(selector).filter((node) => getFunctionName(node) === callee.name);
    }
    const node = definition?.type === 'FunctionName' ? definition.node : definition?.node.init;
    return node?.params ? [node] : [];
  }

  function getResult(functionNode) {
    if (!functionNode.params) return UNKNOWN_NODE;
    if (functionNode.expression) return functionNode.body;
    const statements = esquery(functionNode, 'ReturnStatement').filter(
      (node) => getEnclosingFunction(node) === functionNode,
    );
    return selectOption(functionNode.body, statements).argument;
  }

  function resolveCall(call) {
    if (call.callee.object?.name === 'Object' && getMethodName(call) === 'entries') {
      const { properties = [] } = resolveNode(call.arguments[0]);
      return createArrayNode(
        properties.map((property) =>
          createArrayNode([{ type: 'Literal', value: getKeyName(property) }, property.value]),
        ),
      );
    }
    const [functionNode] = call.callee.name ? findFunctions(call.callee) : [];
    if (!functionNode) return call;
    // Binds the function's parameters to this call.
    selectOption(functionNode, [call]);
    return resolveNode(getResult(functionNode));
  }

  function resolveNode(node = UNKNOWN_NODE) {
    if (node.type === 'Identifier') return resolveIdentifier(node);
    if (node.type === 'CallExpression') return resolveCall(node);
    if (node.type === 'MemberExpression' && !node.computed)
      return resolveNode(getProperty(node.object, node.property.name));
    if (node.type === 'ConditionalExpression')
      return resolveNode(selectOption(node, [node.consequent, node.alternate]));
    return node;
  }

  return { resolveNode, getElements, getProperty, getResult, getCallArguments, getReducerArguments };
}

class UndecidedChoice extends Error {
  constructor(key, options) {
    super(`Undecided between optionCount=${options.length} options`);
    Object.assign(this, { key, options });
  }
}

/** Returns the result of `readValue(resolver)` for every consistent combination of branches, call sites and elements. */
export function enumerateResolutions(sources, readValue, decisions = []) {
  const optionsByKey = new Map(decisions);
  function selectOption(key, options) {
    if (!optionsByKey.has(key)) {
      if (options.length > 1) throw new UndecidedChoice(key, options);
      optionsByKey.set(key, options[0]);
    }
    return optionsByKey.get(key) ?? UNKNOWN_NODE;
  }
  try {
    return [readValue(createResolver(sources, selectOption))];
  } catch (error) {
    if (!(error instanceof UndecidedChoice)) throw error;
    return error.options.flatMap((option) =>
      enumerateResolutions(sources, readValue, [...decisions, [error.key, option]]),
    );
  }
}
