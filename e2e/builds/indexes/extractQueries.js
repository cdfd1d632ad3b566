import { enumerateResolutions, getMethodName } from './enumerateResolutions.js';

// A query is `{ location, collection, isGroup, filters, anyOf, orderBy }`, in the data form of getReadPlan.

const DELTA_FILTER = ['updatedAt', '>'];

/** These files build queries from the data form or from collection definitions, which are checked separately. */
const QUERY_BUILDER_PATHS = ['mobile/src/api/documents.js', 'backend/src/privacy/definitionQueries.js'];

function createQueryReader(resolver, location) {
  const { resolveNode, getElements, getProperty, getResult, getCallArguments, getReducerArguments } = resolver;

  function readString(node) {
    const resolvedNode = resolveNode(node);
    if (typeof resolvedNode.value === 'string') return resolvedNode.value;
    if ((getMethodName(resolvedNode) ?? resolvedNode.callee?.name) === 'documentId') return '__name__';
    throw new Error(`Cannot determine the collection, field or operator of the query at ${location}`);
  }

  function readCollection(pathNode) {
    const { quasis, expressions } = resolveNode(pathNode);
    const pathEnd = quasis ? quasis.at(-1).value.cooked : readString(pathNode);
    return pathEnd ? pathEnd.split('/').at(-1) : readCollection(expressions.at(-1));
  }

  /** `name` is a method of the Admin SDK or a function of the client SDK. */
  function applyCall(query, name, args) {
    if (name === 'collection' || name === 'collectionGroup') {
      return {
        location,
        collection: readCollection(args.at(-1)),
        isGroup: name === 'collectionGroup',
        filters: [],
        orderBy: [],
      };
    }
    if (name === 'where') return { ...query, filters: [...query.filters, [readString(args[0]), readString(args[1])]] };
    return name === 'orderBy' ? { ...query, orderBy: [...query.orderBy, args.map(readString)] } : query;
  }

  function readChain(node) {
    const isReducerBody = node.parent?.params && getMethodName(node.parent.parent) === 'reduce';
    const call = resolveNode(isReducerBody ? node.parent.parent : node);
    const name = getMethodName(call);
    if (!name) throw new Error(`Cannot determine the collection of the query at ${location}`);
    if (name === 'reduce') {
      const [{ body }, startNode] = call.arguments;
      return getReducerArguments(call).reduce(
        (query, args) => applyCall(query, getMethodName(body), args),
        readChain(startNode),
      );
    }
    return applyCall(
      name.startsWith('collection') ? null : readChain(call.callee.object),
      name,
      getCallArguments(call),
    );
  }

  function readDataForm(definitionNode, queryNode) {
    function readPairs(name) {
      const listNode = getProperty(queryNode, name);
      return listNode ? getElements(listNode).map((entry) => getElements(entry).slice(0, 2).map(readString)) : [];
    }
    const isDelta = resolveNode(getProperty(queryNode, 'mode')).value === 'delta';
    return {
      location,
      collection: readString(getProperty(definitionNode, 'collection')),
      filters: [...readPairs('filters'), ...(isDelta ? [DELTA_FILTER] : [])],
      anyOf: readPairs('anyOf'),
      orderBy: readPairs('orderBy'),
    };
  }

  return {
    readChain,
    readClientQuery: (call) =>
      call.arguments.map(resolveNode).reduce((query, part) => applyCall(query, part.callee.name, part.arguments), null),
    readPageQuery: ({ arguments: [source, query] }) => readDataForm(getProperty(source, 'definition'), query),
    readSourceCopy: ({ parent }) => readDataForm(parent, getResult(resolveNode(getProperty(parent, 'getReadPlan')))),
  };
}

const SELECTORS_BY_READER_NAME = {
  readChain:
    'CallExpression[callee.property.name=/^(where|orderBy)$/]:not(MemberExpression[property.name=/^(where|orderBy)$/] > *)',
  readClientQuery: 'CallExpression[callee.name="query"]',
  readPageQuery: 'CallExpression[callee.property.name="fetchPage"]',
  readSourceCopy: 'ObjectExpression > Property[key.name="cacheName"]',
};

/** A query in a variable that is only ever extended is not sent as it is. */
function isIntermediateQuery({ parent }, { findVariable }) {
  if (parent.type !== 'VariableDeclarator' || !parent.id.name) return false;
  const isExtension = (node) => ['where', 'orderBy'].includes(node.property?.name) || getMethodName(node) === 'reduce';
  return findVariable(parent.id).references.every(({ init, identifier }) => init || isExtension(identifier.parent));
}

/** Returns every query that is written in `sources`. Throws if one cannot be determined without running the code. */
export function extractQueries(sources) {
  return Object.entries(SELECTORS_BY_READER_NAME).flatMap(([readerName, selector]) =>
    sources.findNodes(selector).flatMap((node) => {
      const location = sources.getLocation(node);
      if (QUERY_BUILDER_PATHS.some((path) => location.startsWith(path)) || isIntermediateQuery(node, sources))
        return [];
      return enumerateResolutions(sources, (resolver) => createQueryReader(resolver, location)[readerName](node));
    }),
  );
}
