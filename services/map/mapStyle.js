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

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Google Maps' JSON styling. Businesses and transit are hidden so that the pins stand out. */
export const GOOGLE_MAP_STYLE = [
  paint('all', 'geometry', mapColors.land),
  paint('all', 'labels.text.fill', mapColors.minorLabel),
  paint('all', 'labels.text.stroke', mapColors.land),
  paint('administrative', 'geometry.stroke', mapColors.border),
  paint('administrative.locality', 'labels.text.fill', mapColors.label),
  paint('poi.park', 'geometry', mapColors.park),
  paint('road', 'geometry.fill', mapColors.street),
  paint('road.arterial', 'geometry.fill', mapColors.road),
  paint('road.highway', 'geometry.fill', mapColors.highway),
  paint('water', 'geometry', mapColors.water),
  paint('water', 'labels.text.stroke', mapColors.water),
  hide('administrative.land_parcel', 'all'),
  hide('poi', 'labels.icon'),
  hide('poi.business', 'all'),
  hide('transit', 'all'),
];
