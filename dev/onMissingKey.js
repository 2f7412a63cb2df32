import {i18n} from '../src/i18n';

/** Reports keys that are built at run time, which the static translation check cannot resolve. */
export function onMissingKey(report) {
  i18n.options.saveMissing = true;
  i18n.options.missingKeyHandler = (languages, namespace, key) =>
    report(`Missing translation ${namespace}:${key}`);
}
