import type { Category } from '@/src/api/types';

export const WIN_IMAGE_SIZE = { width: 1080, height: 1350 };

export const WIN_THEME_NAMES = ['light', 'dark', 'brand'] as const;
export type WinThemeName = (typeof WIN_THEME_NAMES)[number];

export interface WinColors {
  gradient: [start: string, end: string];
  text: string;
  label: string;
  ring: string;
}

const LIGHT_ON_DARK = { text: '#ffffff', label: '#fef08a', ring: '#ffffff' };

const BRAND_GRADIENTS: Record<Category, WinColors['gradient']> = {
  beauty: ['#be185d', '#6b0f3a'],
  fashion: ['#6d28d9', '#2e1065'],
  fitness: ['#166534', '#052e16'],
  food: ['#b23c0b', '#5a1c08'],
  tech: ['#1d4ed8', '#172554'],
  lifestyle: ['#0f6d66', '#042f2e'],
};

/** The graphic leaves the app, so its colors do not follow the app's color scheme. */
export function getWinColors(themeName: WinThemeName, category: Category): WinColors {
  switch (themeName) {
    case 'light':
      return {
        gradient: ['#ffffff', '#dbeafe'],
        text: '#0f172a',
        label: '#1d4ed8',
        ring: '#2563eb',
      };
    case 'dark':
      return { gradient: ['#1e293b', '#020617'], ...LIGHT_ON_DARK };
    case 'brand':
      return { gradient: BRAND_GRADIENTS[category], ...LIGHT_ON_DARK };
  }
}

export const TROPHY_COLORS = { fill: '#fbbf24', icon: '#451a03' };

/** Positions on a 360 by 450 canvas. */
export const CONFETTI = [
  { x: 158, y: 44, angle: 45, color: '#5eead4' },
  { x: 245, y: 50, angle: 20, color: '#fbbf24' },
  { x: 317, y: 38, angle: -50, color: '#93c5fd' },
  { x: 199, y: 98, angle: -30, color: '#f9a8d4' },
  { x: 304, y: 102, angle: 65, color: '#c4b5fd' },
  { x: 268, y: 136, angle: 10, color: '#fbbf24' },
  { x: 338, y: 168, angle: -20, color: '#f9a8d4' },
];
