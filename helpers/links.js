import { formatCoordinates } from './station';

export function getDirectionsUrl({ lat, lon, title }, platform) {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`;
  // Parentheses delimit the label of a geo URI, so the label holds none.
  const label = encodeURIComponent(title.replace(/[()]/g, ''));
  return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}

export function getWebsiteUrl({ website }) {
  if (!/^https?:\/\/[^\s/]/i.test(website ?? '')) return null;
  // Android matches URL schemes case-sensitively.
  return website.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

export function getShareContent(station) {
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${station.lat}%2C${station.lon}`;
  return {
    title: station.title,
    message: [station.title, formatCoordinates(station), mapUrl].join('\n'),
  };
}
