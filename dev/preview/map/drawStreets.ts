import { colors, getTint } from '@/shared/theme';

import type { Camera, Size } from './projection';

const GRID_ANGLE = -0.24;
const MIN_BLOCK_PIXELS = 26;
const BLOCKS_PER_DISTRICT = 4;
// World units: about 10 km between rivers at the latitude of London.
const RIVER_SPACING = 2 ** -11.3;

/** Return a number from 0 to 1 that depends only on the arguments. */
function hashCell(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263) + Math.imul(seed, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function strokePath(context: CanvasRenderingContext2D, path: Path2D, color: string, width: number) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function drawBlocks(context: CanvasRenderingContext2D, camera: Camera, size: Size) {
  const blocksPerWorld = 2 ** Math.floor(Math.log2(camera.scale / MIN_BLOCK_PIXELS));
  const blockPixels = camera.scale / blocksPerWorld;
  const [cosine, sine] = [Math.cos(GRID_ANGLE), Math.sin(GRID_ANGLE)];
  const centerColumn = (camera.x * cosine + camera.y * sine) * blocksPerWorld;
  const centerRow = (camera.y * cosine - camera.x * sine) * blocksPerWorld;
  const radius = Math.hypot(size.width, size.height) / 2 / blockPixels + BLOCKS_PER_DISTRICT;
  const getX = (column: number) =>
    (column - centerColumn + hashCell(column, 0, 1) * 0.5) * blockPixels;
  const getY = (row: number) => (row - centerRow + hashCell(0, row, 2) * 0.5) * blockPixels;

  const [streets, avenues, parks] = [new Path2D(), new Path2D(), new Path2D()];
  for (let column = Math.floor(centerColumn - radius); column < centerColumn + radius; column++) {
    for (let row = Math.floor(centerRow - radius); row < centerRow + radius; row++) {
      const [left, top, right, bottom] = [getX(column), getY(row), getX(column + 1), getY(row + 1)];
      const isAvenueColumn = column % BLOCKS_PER_DISTRICT === 0;
      const isAvenueRow = row % BLOCKS_PER_DISTRICT === 0;
      if (isAvenueColumn || hashCell(column, row, 3) > 0.2) {
        const path = isAvenueColumn ? avenues : streets;
        path.moveTo(left, top);
        path.lineTo(left, bottom);
      }
      if (isAvenueRow || hashCell(column, row, 4) > 0.2) {
        const path = isAvenueRow ? avenues : streets;
        path.moveTo(left, top);
        path.lineTo(right, top);
      }
      if (isAvenueColumn && isAvenueRow && hashCell(column, row, 5) < 0.24) {
        const width = getX(column + 2 + Math.round(hashCell(column, row, 6))) - left;
        const height = getY(row + 2 + Math.round(hashCell(column, row, 7))) - top;
        parks.roundRect(left + 4, top + 4, width - 8, height - 8, 8);
      }
    }
  }

  context.save();
  context.rotate(GRID_ANGLE);
  strokePath(context, streets, getTint('control', 0.6), 1.5);
  strokePath(context, avenues, colors.control, 3.5);
  context.fillStyle = colors.turf;
  context.fill(parks);
  context.restore();
}

function drawRiver(context: CanvasRenderingContext2D, camera: Camera, size: Size) {
  const spacingPixels = RIVER_SPACING * camera.scale;
  if (spacingPixels < size.height / 2) return;
  const river = new Path2D();
  const nearestIndex = Math.round(camera.y / RIVER_SPACING);
  for (const index of [nearestIndex - 1, nearestIndex, nearestIndex + 1]) {
    const baseline = (index * RIVER_SPACING - camera.y) * camera.scale;
    river.moveTo(-size.width * 2, baseline);
    for (let x = -size.width; x <= size.width; x += 6) {
      const phase = ((camera.x + x / camera.scale) / RIVER_SPACING) * 13 + index;
      river.lineTo(
        x,
        baseline + (Math.sin(phase) + Math.sin(phase * 0.43)) * spacingPixels * 0.035,
      );
    }
  }
  strokePath(context, river, colors.water, Math.min(56, spacingPixels * 0.035));
}

/** Draw an invented street pattern that pans and zooms with `camera`. It shows no real place. */
export function drawStreets(canvas: HTMLCanvasElement, camera: Camera, size: Size) {
  const context = canvas.getContext('2d');
  if (!context) return;
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.fillStyle = getTint('card', 0.55);
  context.fillRect(0, 0, size.width, size.height);
  context.translate(size.width / 2, size.height / 2);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  drawBlocks(context, camera, size);
  drawRiver(context, camera, size);
}
