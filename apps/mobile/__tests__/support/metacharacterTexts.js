/** Syntax of i18n-js, String.replace, SQL and HTML that must stay plain text. */
export const METACHARACTER_TEXTS = [
  "%{count}",
  "%{title}",
  "{{count}}",
  "$&",
  "'; --",
  "100%",
  "a_c",
  "<b>",
  'back\\slash"',
];
