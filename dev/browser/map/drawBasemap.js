import { AREAS } from 'kiezrun-functions/domain/areas';
import { CITIES } from 'kiezrun-functions/domain/cities';

import { FONTS } from '../../../constants/theme';
import { BORDER_SEGMENTS, PARK_OUTLINES, STOPS } from './basemapShapes';
import { createProjection } from './viewport';

const DARK_PALETTE = { land: '#171C25', park: '#16281F', line: '#2D3644', label: '#8792A6' };
const LIGHT_PALETTE = { land: '#E9EDF2', park: '#D2E8D4', line: '#C3CBD7', label: '#5F6774' };

// The coarsest scales, in degrees of latitude per pixel, at which each kind of label is drawn.
const STOP_LABEL_MAX_SCALE = 0.00003;
const AREA_LABEL_MAX_SCALE = 0.0004;

function tracePaths(context, paths, project) {
  context.beginPath();
  for (const path of paths) {
    const [start, ...points] = path.map(project);
    context.moveTo(start.x, start.y);
    for (const { x, y } of points) context.lineTo(x, y);
  }
}

function drawLabels(context, places, project, formatName) {
  for (const place of places) {
    const { x, y } = project(place);
    context.fillText(formatName(place.name), x, y - 6);
  }
}

/** Draws parks, area borders, stops and names on `canvas`. */
export function drawBasemap(canvas, { viewport, size, isDark }) {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const project = createProjection(viewport, size);
  canvas.width = size.width * window.devicePixelRatio;
  canvas.height = size.height * window.devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(window.devicePixelRatio, window.devicePixelRatio);

  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.width, size.height);

  tracePaths(context, PARK_OUTLINES, project);
  context.fillStyle = palette.park;
  context.fill();

  tracePaths(context, BORDER_SEGMENTS, project);
  Object.assign(context, { strokeStyle: palette.line, lineWidth: 1.2, lineCap: 'round' });
  context.stroke();

  const stopRadius = viewport.latPerPixel <= STOP_LABEL_MAX_SCALE ? 3 : 1.5;
  context.beginPath();
  for (const { x, y } of STOPS.map(project)) {
    context.moveTo(x, y);
    context.arc(x, y, stopRadius, 0, 2 * Math.PI);
  }
  context.fillStyle = palette.line;
  context.fill();

  Object.assign(context, { fillStyle: palette.label, textAlign: 'center' });
  context.font = `10px ${FONTS.regular}`;
  if (viewport.latPerPixel <= STOP_LABEL_MAX_SCALE) drawLabels(context, STOPS, project, String);

  context.font = `10px ${FONTS.semibold}`;
  context.letterSpacing = '1px';
  const regions = viewport.latPerPixel <= AREA_LABEL_MAX_SCALE ? AREAS : CITIES;
  drawLabels(context, regions, project, (regionName) => regionName.toUpperCase());
}
