const {parseSync, traverse} = require('@babel/core');

const DEFAULT_NAMESPACE = 'common';
const PARSE_OPTIONS = {
  babelrc: false,
  configFile: false,
  parserOpts: {plugins: ['jsx']},
};

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function getCalleeName({callee}) {
  return callee.name ?? callee.property?.name;
}

/** Tells whether the string at `nodePath` is the key of a `t` call, directly or as a branch of `?:`. */
function isKeyArgument(nodePath) {
  const {key, listKey, parentPath} = nodePath;
  if (parentPath.isConditionalExpression() && key !== 'test') {
    return isKeyArgument(parentPath);
  }
  return (
    listKey === 'arguments' &&
    key === 0 &&
    getCalleeName(parentPath.node) === 't'
  );
}

/**
 * `parts` is the text around a template's substitutions, each of which may stand for any text.
 * A key without a namespace may be in any of `namespaces`, or in any at all when that is empty.
 */
function buildPattern(parts, namespaces) {
  const keyPattern = parts.map(escapeRegExp).join('[^:]+');
  const namespacePattern = parts.join('').includes(':')
    ? ''
    : `(${namespaces.join('|') || '\\w+'}):`;
  // i18next appends a `context` option to the key after an underscore.
  return new RegExp(`^${namespacePattern}${keyPattern}(_\\w+)?$`);
}

/**
 * Returns every string of a source file that could be a key, as `{location, text, pattern, isCall}`.
 * Strings outside `t` calls are included because a table may hold keys for a later call.
 */
function extractReferences({filePath, code}) {
  const strings = [];
  const namespaces = new Set();

  function addString(nodePath, parts) {
    strings.push({
      parts,
      line: nodePath.node.loc.start.line,
      isCall: isKeyArgument(nodePath),
    });
  }
  traverse(parseSync(code, PARSE_OPTIONS), {
    CallExpression({node}) {
      if (getCalleeName(node) === 'useTranslation') {
        const [argument] = node.arguments;
        namespaces.add(
          (argument?.elements?.[0] ?? argument)?.value ?? DEFAULT_NAMESPACE,
        );
      }
    },
    StringLiteral: nodePath => addString(nodePath, [nodePath.node.value]),
    TemplateLiteral: nodePath =>
      addString(
        nodePath,
        nodePath.node.quasis.map(quasi => quasi.value.cooked),
      ),
  });

  return strings
    .filter(({parts, isCall}) => isCall || /[a-z]{2}/.test(parts.join('')))
    .map(({parts, line, isCall}) => ({
      location: `${filePath}:${line}`,
      text: parts.join('*'),
      pattern: buildPattern(parts, [...namespaces]),
      isCall,
    }));
}

module.exports = {extractReferences};
