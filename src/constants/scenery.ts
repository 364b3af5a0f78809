/** The drawn landscape that stands in for a game in previews. Coordinates are in a 400×220 box. */
export const SCENERY = {
  width: 400,
  height: 220,
  sun: { cx: 292, cy: 104, r: 27 },
  farRidge: 'M0 132L52 94L104 142L166 112L232 160L310 122L400 154V220H0Z',
  nearRidge: 'M0 176L72 156L164 186L262 164L350 190L400 176V220H0Z',
} as const;

export const SCENERY_PALETTES = {
  night: { sky: ['#141a38', '#1a4fd8', '#35b4f5'], ground: '#0b2630' },
  sunset: { sky: ['#1c1630', '#bb2620', '#ff9a3d'], ground: '#2e180b' },
  dusk: { sky: ['#16163a', '#4c1fb8', '#b06cf5'], ground: '#221630' },
  lagoon: { sky: ['#141c34', '#0b6f78', '#2cd0bd'], ground: '#0a2a28' },
} as const;
export type SceneryPalette = keyof typeof SCENERY_PALETTES;

export const ILLUSTRATION_COLORS = ['#e8542c', '#1f7ae8', '#7a45dc', '#2fa653'] as const;
