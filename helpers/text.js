/** Formats `count` with a regular English noun: "1 report", "2 reports". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Counts Unicode code points, as the server does. `text.length` counts most emoji twice. */
export function countCharacters(text) {
  return [...text].length;
}

/** Removes NUL and unpaired surrogates, which the API refuses, and trims the result. */
export function cleanText(text) {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '').trim();
}

export function joinPhrases(phrases, separator = ' · ') {
  return phrases.filter(Boolean).join(separator);
}
