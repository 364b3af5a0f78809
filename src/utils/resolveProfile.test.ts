import { DEFAULT_CROSSHAIR } from '../types/crosshair';
import { DEFAULT_SETTINGS } from '../types/settings';
import { resolveProfile } from './resolveProfile';

const tools = { ...DEFAULT_SETTINGS.tools, haptic: false, capture: false };
const globalValues = {
  crosshair: DEFAULT_CROSSHAIR,
  settings: {
    ...DEFAULT_SETTINGS,
    tools,
    defaultBrightness: 70,
    defaultVolume: 80,
    doNotDisturb: true,
  },
};

test('a game without overrides gets the global values', () => {
  expect(resolveProfile(globalValues, { profile: {}, toolOverrides: {} })).toEqual({
    brightness: 70,
    volume: 80,
    crosshair: DEFAULT_CROSSHAIR,
    startsVpn: false,
    doNotDisturb: true,
    hasOverlay: true,
    tools,
  });
});

test('a tool override wins in both directions and leaves the other tools alone', () => {
  const toolOverrides = { haptic: true, volume: false };
  expect(resolveProfile(globalValues, { toolOverrides }).tools).toMatchObject({
    haptic: true,
    volume: false,
    capture: false,
    crosshair: true,
  });
});

test.each([{ volume: 0 }, { brightness: null }, { doNotDisturb: false }])(
  'the falsy override %j wins over the global value',
  profile => {
    expect(resolveProfile(globalValues, { profile })).toMatchObject(profile);
  },
);
