import { colors } from '../../theme';

export const mapColors = {
  land: '#2A2626',
  park: '#29322A',
  water: '#18232D',
  street: '#3A3535',
  road: '#504949',
  highway: '#6B5643',
  border: '#5E5757',
  label: colors.secondaryText,
  minorLabel: colors.closed,
};

const createColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const createHiddenRule = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Google Maps' JSON styling. Businesses and transit are hidden so that the pins stand out. */
export const GOOGLE_MAP_STYLE = [
  createColorRule('all', 'geometry', mapColors.land),
  createColorRule('all', 'labels.text.fill', mapColors.minorLabel),
  createColorRule('all', 'labels.text.stroke', mapColors.land),
  createColorRule('administrative', 'geometry.stroke', mapColors.border),
  createColorRule('administrative.locality', 'labels.text.fill', mapColors.label),
  createColorRule('poi.park', 'geometry', mapColors.park),
  createColorRule('road', 'geometry.fill', mapColors.street),
  createColorRule('road.arterial', 'geometry.fill', mapColors.road),
  createColorRule('road.highway', 'geometry.fill', mapColors.highway),
  createColorRule('water', 'geometry', mapColors.water),
  createColorRule('water', 'labels.text.stroke', mapColors.water),
  createHiddenRule('administrative.land_parcel', 'all'),
  createHiddenRule('poi', 'labels.icon'),
  createHiddenRule('poi.business', 'all'),
  createHiddenRule('transit', 'all'),
];
