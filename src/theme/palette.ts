export type Scheme = 'light' | 'dark';

/** `text` colours reach 4.5:1 on every ground and on their own `tint`; `fill` colours are for shapes. */
const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  inner: '#F7F7FA',
  well: 'rgba(120,120,128,0.12)',
  thumb: '#FFFFFF',
  divider: 'rgba(60,60,67,0.2)',
  scrim: 'rgba(0,0,0,0.3)',
  text: {
    primary: '#000000',
    secondary: '#656569',
    green: '#1F7836',
    red: '#CE0B00',
    orange: '#9A5A00',
    blue: '#0061CB',
    onButton: '#FFFFFF',
  },
  fill: { green: '#34C759', red: '#FF3B30', orange: '#FF9500', blue: '#007AFF', secondary: '#AEAEB2' },
  tint: { green: '#E9F9ED', red: '#FFEDEC', orange: '#FFF4E4', blue: '#E6F1FF', secondary: '#F7F7FA' },
  button: { blue: '#006BE0', red: '#DE0C00' },
};

export type Palette = typeof light;
export type Tone = keyof Palette['text'];
export type Hue = keyof Palette['fill'];

const dark: Palette = {
  page: '#000000',
  card: '#1C1C1E',
  inner: '#2C2C2E',
  well: 'rgba(120,120,128,0.2)',
  thumb: '#5A5A5F',
  divider: 'rgba(84,84,88,0.6)',
  scrim: 'rgba(0,0,0,0.6)',
  text: {
    primary: '#FFFFFF',
    secondary: 'rgba(235,235,245,0.6)',
    green: '#30D158',
    red: '#FF6057',
    orange: '#FF9F0A',
    blue: '#3F9EFF',
    onButton: '#FFFFFF',
  },
  fill: { green: '#30D158', red: '#FF453A', orange: '#FF9F0A', blue: '#0A84FF', secondary: '#636366' },
  tint: { green: '#1B3023', red: '#361E1E', orange: '#362A17', blue: '#16283D', secondary: '#2C2C2E' },
  button: light.button,
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };
