import { readFileSync } from 'node:fs';

export interface Mark {
  viewBox: string;
  path: string;
}

export const GRADIENT_START_COLOR = '#5568D3';
export const GRADIENT_END_COLOR = '#764BA2';
export const ICON_MARK_COLOR = '#FFFFFF';
/** The mark's width as a fraction of the icon's visible width. */
export const ICON_MARK_RATIO = 0.66;
export const LAUNCH_MARK_COLOR = '#667EEA';
/** In dp on Android and points on iOS. */
export const LAUNCH_MARK_SIZE = 112;

const MARK_PATH = 'scripts/icons/mark.svg';
const VIEW_BOX_SIZE = 100;
const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

export function readMark(): Mark {
  const svg = readFileSync(MARK_PATH, 'utf8');
  const pathMatches = [...svg.matchAll(/<path[^>]*\sd="([^"]+)"/g)];
  const path = pathMatches[0]?.[1];
  if (!path || pathMatches.length > 1 || !svg.includes(`viewBox="${VIEW_BOX}"`)) {
    throw new Error(`${MARK_PATH} must have viewBox="${VIEW_BOX}" and exactly one <path>.`);
  }
  return { viewBox: VIEW_BOX, path };
}

/** Returns the transform that draws the mark `markSize` wide, centred on a square canvas. */
export function getMarkTransform(
  canvasSize: number,
  markSize: number,
): { scale: string; offset: string } {
  return {
    scale: (markSize / VIEW_BOX_SIZE).toFixed(4),
    offset: ((canvasSize - markSize) / 2).toFixed(2),
  };
}

/** Returns the white mark on the gradient. All lengths are in pixels. */
export function createIconSvg(
  mark: Mark,
  { size, padding, cornerRadius }: { size: number; padding: number; cornerRadius: number },
): Buffer {
  const visibleSize = size - 2 * padding;
  const { scale, offset } = getMarkTransform(size, visibleSize * ICON_MARK_RATIO);
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <linearGradient id="gradient" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="${GRADIENT_START_COLOR}"/>
      <stop offset="1" stop-color="${GRADIENT_END_COLOR}"/>
    </linearGradient>
    <rect x="${padding}" y="${padding}" width="${visibleSize}" height="${visibleSize}"
      rx="${cornerRadius}" fill="url(#gradient)"/>
    <path d="${mark.path}" fill="${ICON_MARK_COLOR}"
      transform="translate(${offset} ${offset}) scale(${scale})"/>
  </svg>`);
}

/** Returns the launch screen's mark on a transparent background, `size` pixels wide. */
export function createLaunchMarkSvg(mark: Mark, size: number): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${mark.viewBox}">
    <path d="${mark.path}" fill="${LAUNCH_MARK_COLOR}"/>
  </svg>`);
}
