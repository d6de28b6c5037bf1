// The colors of theme.js that build tools need. Node cannot load theme.js, which imports React
// Native, so a test keeps the two files equal.
const colors = {
  background: '#211D1D',
  text: '#F8F8F8',
  accent: '#FFB267',
  high: '#5FD38D',
  medium: '#FFD84D',
  low: '#FF8073',
  closed: '#9A9494',
};

const sceneColors = {
  sky: ['#12303F', '#33596A', '#6F7F80', '#D9A873'],
  farRidge: '#655C6B',
  nearRidge: '#474150',
};

module.exports = { colors, sceneColors };
