// hermesc rejects unsupported syntax. A missing API fails only at run time, and not under Node or Chromium.
const UNSUPPORTED_API_PATTERN = new RegExp(
  [
    /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w+/,
    /\.(formatRange|formatRangeToParts|formatToParts|toSorted)(?=\()/,
    /\.(isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)(?=\()/,
    /\b(Array\.fromAsync|Iterator\.from|Promise\.try|RegExp\.escape|(Map|Object)\.groupBy)\b/,
    /\b(Atomics|Temporal|WebAssembly|crypto)(?=\.\w)/,
    /\b(FinalizationRegistry|SharedArrayBuffer|TextDecoder|structuredClone)(?=\()/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);
const COMMENT_LINE_PATTERN = /^[ \t]*(\/\/|\/?\*).*$/gm;

const ALLOWED_REFERENCES = new Set([
  // Imports React Native's own implementation.
  'node_modules/react-native/src/private/webapis/performance/Performance.js: structuredClone',
  // Used only by the fetch adapter; React Native selects the XHR adapter.
  'node_modules/axios/dist/esm/axios.js: crypto',
  // Guarded by a feature test.
  'node_modules/react-hook-form/dist/index.cjs.js: crypto',
  'node_modules/react-hook-form/dist/index.esm.mjs: crypto',
]);

/** Returns `<source path>: <API>` for each reference to an API that Hermes lacks on either platform. */
export function findUnsupportedApis(sources) {
  return sources
    .flatMap(({ sourcePath, content }) =>
      Array.from(
        new Set(
          content
            .replace(COMMENT_LINE_PATTERN, '')
            .match(UNSUPPORTED_API_PATTERN),
        ),
        apiName => `${sourcePath}: ${apiName}`,
      ),
    )
    .filter(reference => !ALLOWED_REFERENCES.has(reference));
}
