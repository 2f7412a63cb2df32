// Extracts from an OpenAPI document what the RTK Query generator leaves out.

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const JSON_TYPE = 'application/json';
const LIMIT_KEYWORDS = [
  'enum',
  'exclusiveMaximum',
  'exclusiveMinimum',
  'format',
  'maximum',
  'maxItems',
  'maxLength',
  'maxProperties',
  'minimum',
  'minItems',
  'minLength',
  'multipleOf',
  'pattern',
];

function listOperations(document) {
  return Object.entries(document.paths).flatMap(([path, pathItem]) =>
    HTTP_METHODS.filter(method => pathItem[method]).map(method => ({
      path,
      method,
      operation: pathItem[method],
    })),
  );
}

/** Follows `$ref` and merges `allOf` into one object. */
function resolveNode(document, node = {}) {
  if (node.$ref) {
    const keys = node.$ref.split('/').slice(1);
    const target = keys.reduce((parent, key) => parent[key], document);
    return resolveNode(document, target);
  }
  const {allOf = [], ...ownKeywords} = node;
  return [
    ...allOf.map(part => resolveNode(document, part)),
    ownKeywords,
  ].reduce(
    (merged, part) => ({
      ...merged,
      ...part,
      properties: {...merged.properties, ...part.properties},
      required: [merged.required, part.required].filter(Array.isArray).flat(),
    }),
    {},
  );
}

function getSuccessContent(document, operation) {
  const status = Object.keys(operation.responses).find(code =>
    code.startsWith('2'),
  );
  return resolveNode(document, operation.responses[status]).content ?? {};
}

function getResponseType(content) {
  const [mediaType] = Object.keys(content);
  if (mediaType === undefined) {
    return 'empty';
  }
  if (mediaType === JSON_TYPE) {
    return 'json';
  }
  return mediaType.startsWith('text/') ? 'text' : 'binary';
}

function getBodyType(document, operation) {
  const {content} = resolveNode(document, operation.requestBody);
  if (content === undefined) {
    return undefined;
  }
  return content[JSON_TYPE] ? 'json' : 'multipart';
}

// A list comes whole when it takes no cursor, or is marked as fitting its first page.
function needsPaging(document, {parameters = [], 'x-short-list': isShort}) {
  return (
    !isShort &&
    parameters.some(
      parameter => resolveNode(document, parameter).name === 'cursor',
    )
  );
}

function collectOperations(document) {
  return Object.fromEntries(
    listOperations(document).map(({path, method, operation}) => {
      const content = getSuccessContent(document, operation);
      const {properties} = resolveNode(document, content[JSON_TYPE]?.schema);
      return [
        operation.operationId,
        {
          method: method.toUpperCase(),
          path,
          tags: operation.tags ?? [],
          bodyType: getBodyType(document, operation),
          responseType: getResponseType(content),
          isPublic: operation.security?.length === 0 || undefined,
          isList: 'nextCursor' in properties || undefined,
          isPaged: needsPaging(document, operation) || undefined,
        },
      ];
    }),
  );
}

function pickLimits(document, node) {
  const schema = resolveNode(document, node);
  const keywords = Object.keys(schema).filter(
    keyword => LIMIT_KEYWORDS.includes(keyword) || /^x-(min|max)/.test(keyword),
  );
  const limits = Object.fromEntries(keywords.map(key => [key, schema[key]]));
  return schema.items
    ? {...limits, items: pickLimits(document, schema.items)}
    : limits;
}

/** Adds to `names` every named schema that `node` refers to, at any depth. */
function addSchemaNames(document, node, names) {
  const references = JSON.stringify(node ?? {}).matchAll(
    /#\/components\/schemas\/(\w+)/g,
  );
  for (const [, name] of references) {
    if (!names.has(name)) {
      names.add(name);
      addSchemaNames(document, document.components.schemas[name], names);
    }
  }
}

function collectFieldLimits(document, schema) {
  return Object.fromEntries(
    Object.entries(schema.properties).map(([field, node]) => [
      field,
      {
        required: schema.required.includes(field) || undefined,
        ...pickLimits(document, node),
      },
    ]),
  );
}

function collectSchemaLimits(document) {
  const names = new Set();
  for (const {operation} of listOperations(document)) {
    const {content} = resolveNode(document, operation.requestBody);
    addSchemaNames(document, content, names);
  }
  return Object.fromEntries(
    [...names]
      .sort()
      .map(name => [
        name,
        resolveNode(document, document.components.schemas[name]),
      ])
      .filter(([, schema]) => Object.keys(schema.properties).length > 0)
      .map(([name, schema]) => [name, collectFieldLimits(document, schema)]),
  );
}

function collectEnumValues(document) {
  return Object.fromEntries(
    Object.entries(document.components.schemas)
      .filter(([, schema]) => schema.enum)
      .map(([name, schema]) => [name, schema.enum]),
  );
}

module.exports = {
  collectEnumValues,
  collectOperations,
  collectSchemaLimits,
  listOperations,
};
