import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { SCENERY, SCENERY_PALETTES } from '../../src/constants/scenery';
import type { AppIcon } from '../../src/types/apps';
import { SAMPLE_APPS, type SampleApp } from '../data/sampleApps';
import type { MediaFile } from '../fakes/deviceState';
import type { FakeAssets } from '../fakes/support';
import videoUrl from '../samples/sample.mp4';
import screenshotUrl from '../samples/sample.png';

const ICON_SIZE = 192;
const ICON_FONT = 'MaterialDesignIcons';

export async function loadBrowserAssets(): Promise<FakeAssets> {
  document.fonts.add(await new FontFace(ICON_FONT, `url(${iconFontUrl})`).load());
  const icons = SAMPLE_APPS.map(drawIcon);
  const thumbnails = Object.values(SCENERY_PALETTES).map(drawThumbnail);
  return {
    getIcon: ({ packageName }) =>
      icons[SAMPLE_APPS.findIndex(app => packageName.startsWith(app.packageName))] ??
      pickByText(icons, packageName),
    getThumbnailUri: ({ uri }) => pickByText(thumbnails, uri),
    sampleFiles: { screenshot: await fetchBytes(screenshotUrl), video: await fetchBytes(videoUrl) },
  };
}

function pickByText<T>(items: T[], text: string): T {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return items[checksum % items.length];
}

async function fetchBytes(url: string): Promise<MediaFile['bytes']> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

function createContext(width: number, height: number): CanvasRenderingContext2D {
  return Object.assign(document.createElement('canvas'), { width, height }).getContext('2d')!;
}

function fillGradient(
  context: CanvasRenderingContext2D,
  colors: readonly string[],
  endX: number,
  endY: number,
): void {
  const gradient = context.createLinearGradient(0, 0, endX, endY);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

function drawIcon({ glyph, gradient }: SampleApp): AppIcon {
  const context = createContext(ICON_SIZE, ICON_SIZE);
  fillGradient(context, gradient, ICON_SIZE * 0.6, ICON_SIZE);
  Object.assign(context, {
    fillStyle: 'white',
    font: `${ICON_SIZE * 0.58}px ${ICON_FONT}`,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  context.fillText(String.fromCodePoint(glyphMap[glyph]), ICON_SIZE / 2, ICON_SIZE / 2);
  return { uri: context.canvas.toDataURL('image/webp', 0.92), accentColor: gradient[1] };
}

function drawThumbnail({ sky, ground }: { sky: readonly string[]; ground: string }): string {
  const context = createContext(SCENERY.width, SCENERY.height);
  fillGradient(context, sky, 0, SCENERY.height * 0.8);
  Object.assign(context, { fillStyle: 'white', globalAlpha: 0.5 });
  context.arc(SCENERY.sun.cx, SCENERY.sun.cy, SCENERY.sun.r, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = ground;
  context.fill(new Path2D(SCENERY.farRidge));
  context.globalAlpha = 1;
  context.fill(new Path2D(SCENERY.nearRidge));
  return context.canvas.toDataURL();
}
