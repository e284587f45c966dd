export const mapPalettes = {
  light: { land: '#F3EFE7', road: '#FFFFFF', water: '#BCDDF0', park: '#D3E8C9' },
  dark: { land: '#1B1E23', road: '#2C3139', water: '#14293A', park: '#1A2B22' },
};

export type MapPalette = typeof mapPalettes.light;
