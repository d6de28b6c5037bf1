// Any other field is dropped, so data that a later SDK adds is private by default.
const EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
];

const CONTEXT_FIELDS = {
  app: ['app_build', 'app_version', 'in_foreground'],
  device: ['arch', 'family', 'free_memory', 'manufacturer', 'model', 'simulator'],
  os: ['name', 'version'],
};

const REDACTIONS = [
  // JSON strings and quoted text, which may be a note or a town.
  [/"(?:[^"\\]|\\.)*"?/g, '[text]'],
  [/\b(?:[a-z][a-z\d+.-]*:\/\/|geo:|maps:|tel:)\S+/gi, '[url]'],
  // Device, report and station ids.
  [/(?=[\w-]*\d)[\w-]{21,}|\b(?:node|way|relation)(?:\/|%2F)\d+/gi, '[id]'],
  // Coordinates.
  [/-?\d+\.\d+/g, '[number]'],
];

function pickFields(source = {}, names) {
  return Object.fromEntries(Object.entries(source).filter(([name]) => names.includes(name)));
}

function redactText(text = '') {
  return REDACTIONS.reduce((result, [pattern, label]) => result.replace(pattern, label), text);
}

function scrubException({ type, value, stacktrace, mechanism }) {
  return { type, value: redactText(value), stacktrace, mechanism };
}

/** Reduces a Sentry event to the error, its stack and the kind of phone. Drops other events. */
export function scrubEvent(event) {
  if (!event.exception?.values) return null;

  const contexts = Object.entries(CONTEXT_FIELDS).map(([name, fields]) => [
    name,
    pickFields(event.contexts?.[name], fields),
  ]);
  return {
    ...pickFields(event, EVENT_FIELDS),
    contexts: Object.fromEntries(contexts),
    exception: { values: event.exception.values.map(scrubException) },
  };
}
