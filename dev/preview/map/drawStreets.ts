import type { MapPalette } from '../../../src/styles/mapPalette';
import type { Viewport } from './viewport';

const GRID_ANGLE_DEGREES = -12;
const BLOCK_PIXELS = 31;
const BLOCKS_PER_AVENUE = 5;
const AVENUE_SPACING_PIXELS = BLOCK_PIXELS * BLOCKS_PER_AVENUE;
const STREET_WIDTH_PIXELS = 2;
const AVENUE_WIDTH_PIXELS = 7;
const PARK_INTERVAL = 5;
const RIVER = { spacing: 460, width: 44, amplitude: 34, wavelength: 640, step: 10 };

/** A square that covers the viewport at any rotation. Its center is the canvas origin. */
interface GridWindow {
  centerX: number;
  centerY: number;
  radius: number;
}

/** The multiples of `spacing` around `center`, each with its offset from `center`. */
function listGridLines(center: number, radius: number, spacing: number) {
  const firstIndex = Math.floor((center - radius) / spacing);
  const lineCount = Math.ceil((2 * radius) / spacing) + 2;
  return Array.from({ length: lineCount }, (_, lineNumber) => {
    const index = firstIndex + lineNumber;
    return { index, offset: index * spacing - center };
  });
}

function createGridPath({ centerX, centerY, radius }: GridWindow, spacing: number): Path2D {
  const path = new Path2D();
  for (const { offset } of listGridLines(centerX, radius, spacing)) {
    path.moveTo(offset, -radius);
    path.lineTo(offset, radius);
  }
  for (const { offset } of listGridLines(centerY, radius, spacing)) {
    path.moveTo(-radius, offset);
    path.lineTo(radius, offset);
  }
  return path;
}

function createBridgesPath({ centerY, radius }: GridWindow): Path2D {
  const path = new Path2D();
  for (const { offset } of listGridLines(centerY, radius, AVENUE_SPACING_PIXELS)) {
    path.rect(-radius, offset - AVENUE_WIDTH_PIXELS / 2, 2 * radius, AVENUE_WIDTH_PIXELS);
  }
  return path;
}

function createParksPath({ centerX, centerY, radius }: GridWindow): Path2D {
  const path = new Path2D();
  for (const column of listGridLines(centerX, radius, AVENUE_SPACING_PIXELS)) {
    for (const row of listGridLines(centerY, radius, AVENUE_SPACING_PIXELS)) {
      if ((column.index + 2 * row.index) % PARK_INTERVAL !== 0) continue;
      const width = (column.index % 2 ? 2.7 : 1.8) * BLOCK_PIXELS;
      const height = (row.index % 3 ? 1.8 : 2.7) * BLOCK_PIXELS;
      path.roundRect(
        column.offset + BLOCK_PIXELS + 3,
        row.offset + 2 * BLOCK_PIXELS + 3,
        width,
        height,
        6,
      );
    }
  }
  return path;
}

function createRiversPath({ centerX, centerY, radius }: GridWindow): Path2D {
  const path = new Path2D();
  for (const river of listGridLines(centerX, radius, RIVER.spacing)) {
    const riverPath = new Path2D();
    for (const { index, offset } of listGridLines(centerY, radius, RIVER.step)) {
      const phase = (2 * Math.PI * index * RIVER.step) / RIVER.wavelength + river.index;
      riverPath.lineTo(river.offset + RIVER.amplitude * Math.sin(phase), offset);
    }
    path.addPath(riverPath);
  }
  return path;
}

/** Draws a generated city, the same everywhere, with one pattern for each integer zoom level. */
export function drawStreets(
  context: CanvasRenderingContext2D,
  { left, top, width, height, zoom }: Viewport,
  palette: MapPalette,
): void {
  const scale = 2 ** (zoom - Math.round(zoom));
  const gridMatrix = new DOMMatrix().rotate(GRID_ANGLE_DEGREES).scale(scale);
  // Paths use offsets from the center, because canvas coordinates have 32-bit precision.
  const center = gridMatrix.inverse().transformPoint({ x: left + width / 2, y: top + height / 2 });
  const grid = {
    centerX: center.x,
    centerY: center.y,
    radius: Math.hypot(width, height) / 2 / scale,
  };

  function strokePath(path: Path2D, color: string, lineWidth: number): void {
    context.strokeStyle = color;
    context.lineWidth = lineWidth;
    context.stroke(path);
  }

  function fillPath(path: Path2D, color: string): void {
    context.fillStyle = color;
    context.fill(path);
  }

  context.fillStyle = palette.land;
  context.fillRect(0, 0, width, height);
  context.transform(gridMatrix.a, gridMatrix.b, gridMatrix.c, gridMatrix.d, width / 2, height / 2);
  strokePath(createGridPath(grid, BLOCK_PIXELS), palette.road, STREET_WIDTH_PIXELS);
  strokePath(createGridPath(grid, AVENUE_SPACING_PIXELS), palette.road, AVENUE_WIDTH_PIXELS);
  fillPath(createParksPath(grid), palette.park);
  strokePath(createRiversPath(grid), palette.water, RIVER.width);
  fillPath(createBridgesPath(grid), palette.road);
}
