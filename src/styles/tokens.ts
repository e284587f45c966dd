export const lightPalette = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F7F4EF',
  /** The selected segment, on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E9E2D9',
  text: '#1B1712',
  textMuted: '#6D6153',
  accent: '#FF7F50',
  onAccent: '#1B1712',
  accentText: '#B93C0B',
  accentMuted: '#FFEFE8',
  success: '#17795A',
  successMuted: '#E4F4ED',
  warning: '#8A5A00',
  warningMuted: '#FFF3D6',
  danger: '#B42318',
  dangerMuted: '#FDECEA',
  navy: '#1F2A44',
  onNavy: '#FFFFFF',
  onNavyMuted: '#C8D5FF',
  /** The ring of a pin and the knob of a toggle, in both schemes. */
  white: '#FFFFFF',
  backdrop: '#000000',
};

export type ColorName = keyof typeof lightPalette;

export const darkPalette: Record<ColorName, string> = {
  ...lightPalette,
  background: '#0E0F11',
  surface: '#16181C',
  surfaceMuted: '#1C1F24',
  surfaceRaised: '#32363E',
  border: '#2A2E35',
  text: '#F4F5F7',
  textMuted: '#B3B9C4',
  accent: '#FF8B5E',
  accentText: '#FF8B5E',
  accentMuted: '#33201A',
  success: '#4CC79A',
  successMuted: '#12291F',
  warning: '#F2C14E',
  warningMuted: '#2E2510',
  danger: '#FF8A80',
  dangerMuted: '#331816',
};

/** The foreground and background of a badge, a notice or an icon tile. */
export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;

/** The backgrounds of cuisine art, from top to bottom. */
export const gradients = {
  peach: ['#FFD6A5', '#FF9F6B'],
  green: ['#D5EFC4', '#8CCB84'],
  blue: ['#D3E3FA', '#92B3E6'],
  pink: ['#FCE0DC', '#F2A7A7'],
  lilac: ['#E6DEF7', '#B7A2E3'],
  yellow: ['#FFE9B0', '#F4B953'],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 12, control: 16, card: 22, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

export const shadows = {
  raised: '0 1px 4px rgba(27, 23, 18, 0.14)',
  floating: '0 4px 16px rgba(27, 23, 18, 0.16)',
} as const;

export const typography = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  section: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  chip: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;
