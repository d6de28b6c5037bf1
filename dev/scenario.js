const RAPID_CITY = '44.0805,-103.2310';
const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8000;

// The first value of each parameter is its default. docs/building.md describes them.
const CHOICES = {
  answer: ['granted', 'denied', 'blocked', 'never'],
  permission: ['undetermined', 'granted', 'denied', 'blocked'],
  services: ['on', 'off'],
  fix: ['ok', 'never', 'error'],
  links: ['ok', 'error'],
  places: ['server', 'fake'],
  crash: ['off', 'map'],
};

function readChoice(parameters, name) {
  const value = parameters.get(name) ?? CHOICES[name][0];
  if (!CHOICES[name].includes(value)) {
    throw new Error(`URL parameter ${name}=${value} is not one of ${CHOICES[name].join(', ')}.`);
  }
  return value;
}

function readPosition(parameters) {
  const value = parameters.get('position') ?? RAPID_CITY;
  const [lat, lon] = value.split(',').map(Number);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new Error(`URL parameter position=${value} is not "latitude,longitude".`);
  }
  return { lat, lon };
}

function readTextScale(parameters) {
  const value = parameters.get('textScale') ?? '1';
  if (!(Number(value) > 0)) throw new Error(`URL parameter textScale=${value} is not above 0.`);
  return Number(value);
}

/** Returns the stand-ins' behavior, as the page's URL parameters choose it. */
export function readScenario({ search, hostname }) {
  const parameters = new URLSearchParams(search);
  const choices = Object.keys(CHOICES).map((name) => [name, readChoice(parameters, name)]);
  return {
    ...Object.fromEntries(choices),
    position: readPosition(parameters),
    textScale: readTextScale(parameters),
    regionCode: parameters.get('region') ?? 'US',
    apiUrl: parameters.get('api') ?? `http://${hostname}:${API_PORT}`,
  };
}
