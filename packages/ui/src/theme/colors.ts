/** A background, and the text colour that has at least 7:1 contrast on it. */
export interface ColorPair {
  background: string;
  foreground: string;
}

export type ToneName =
  'action' | 'tint' | 'live' | 'caution' | 'failure' | 'sign' | 'match' | 'overlay' | 'inverse';

export interface Palette {
  canvas: string;
  card: string;
  text: string;
  supportingText: string;
  outline: string;
  divider: string;
  /** Plain and supporting text on the `sign` background. */
  signText: string;
  signSupportingText: string;
  /** Separates the `sign` background from what surrounds it. */
  signBorder: string;
  backdrop: string;
  tones: Record<ToneName, ColorPair>;
}

const SHARED_TONES = {
  match: { background: '#065F46', foreground: '#FFFFFF' },
  overlay: { background: '#0F172A', foreground: '#FFFFFF' },
  inverse: { background: '#FFFFFF', foreground: '#0F172A' },
};

export const LIGHT_PALETTE: Palette = {
  canvas: '#F4F6FB',
  card: '#FFFFFF',
  text: '#0F172A',
  supportingText: '#334155',
  outline: '#64748B',
  divider: '#D4DAE8',
  signText: '#FFFFFF',
  signSupportingText: '#CBD5E1',
  signBorder: '#0F172A',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  tones: {
    ...SHARED_TONES,
    action: { background: '#3730A3', foreground: '#FFFFFF' },
    tint: { background: '#E0E7FF', foreground: '#3730A3' },
    live: { background: '#D1FAE5', foreground: '#064E3B' },
    caution: { background: '#FEF3C7', foreground: '#78350F' },
    failure: { background: '#FEE2E2', foreground: '#7F1D1D' },
    sign: { background: '#0F172A', foreground: '#FACC15' },
  },
};

export const DARK_PALETTE: Palette = {
  canvas: '#020617',
  card: '#1E293B',
  text: '#F8FAFC',
  supportingText: '#CBD5E1',
  outline: '#94A3B8',
  divider: '#334155',
  signText: '#FFFFFF',
  signSupportingText: '#CBD5E1',
  signBorder: '#475569',
  backdrop: 'rgba(0, 0, 0, 0.8)',
  tones: {
    ...SHARED_TONES,
    action: { background: '#A5B4FC', foreground: '#0F172A' },
    tint: { background: '#312E81', foreground: '#C7D2FE' },
    live: { background: '#064E3B', foreground: '#D1FAE5' },
    caution: { background: '#78350F', foreground: '#FEF3C7' },
    failure: { background: '#7F1D1D', foreground: '#FEE2E2' },
    sign: { background: '#000000', foreground: '#FACC15' },
  },
};
