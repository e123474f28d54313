import {
  mdiAlert,
  mdiBarleyOff,
  mdiChefHat,
  mdiCircleHalfFull,
  mdiExclamationThick,
  mdiHelp,
} from '@mdi/js';

export const PIN_PIXEL_RATIO = 3;
/** Transparent space around the teardrop, for its shadow and the caution mark. */
export const PIN_SHADOW_MARGIN = 5;

/** SVG paths of the guidance icons, by their MaterialCommunityIcons name. */
export const ICON_PATHS = {
  alert: mdiAlert,
  'barley-off': mdiBarleyOff,
  'chef-hat': mdiChefHat,
  'circle-half-full': mdiCircleHalfFull,
  help: mdiHelp,
};

const ICON_VIEWBOX_SIZE = 24;
const RADIUS = 15;
const TIP_DISTANCE = RADIUS * Math.SQRT2;
const WIDTH = 2 * (RADIUS + PIN_SHADOW_MARGIN);
const HEIGHT = Math.ceil(RADIUS + TIP_DISTANCE + 2 * PIN_SHADOW_MARGIN);

export function getPinImageId({ guidance, hasCautions }, { colorScheme }) {
  return [guidance, hasCautions ? 'caution' : 'plain', colorScheme].join(':');
}

function drawIcon(context, path, size, color) {
  context.save();
  context.translate(-size / 2, -size / 2);
  context.scale(size / ICON_VIEWBOX_SIZE, size / ICON_VIEWBOX_SIZE);
  context.fillStyle = color;
  context.fill(new Path2D(path));
  context.restore();
}

function fillWithOutline(context, color, outlineColor) {
  context.save();
  context.lineJoin = 'round';
  context.lineWidth = 3.5;
  context.shadowBlur = 3 * PIN_PIXEL_RATIO;
  context.shadowColor = 'rgb(0 0 0 / 30%)';
  context.shadowOffsetY = PIN_PIXEL_RATIO;
  context.strokeStyle = outlineColor;
  context.stroke();
  context.restore();
  context.fillStyle = color;
  context.fill();
}

/** Returns the `ImageData` of the teardrop that `imageId`, from `getPinImageId`, describes. */
export function drawPinImage(imageId, { colors, guidance }) {
  const [level, variant] = imageId.split(':');
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH * PIN_PIXEL_RATIO;
  canvas.height = HEIGHT * PIN_PIXEL_RATIO;
  const context = canvas.getContext('2d');
  context.scale(PIN_PIXEL_RATIO, PIN_PIXEL_RATIO);
  context.translate(WIDTH / 2, WIDTH / 2);

  context.beginPath();
  context.arc(0, 0, RADIUS, 0.75 * Math.PI, 0.25 * Math.PI);
  context.lineTo(0, TIP_DISTANCE);
  context.closePath();
  fillWithOutline(context, guidance[level].color, colors.surface);
  drawIcon(context, ICON_PATHS[guidance[level].icon], 18, colors.surface);

  if (variant === 'caution') {
    context.translate(11.5, -11.5);
    context.beginPath();
    context.arc(0, 0, 6, 0, 2 * Math.PI);
    fillWithOutline(context, colors.caution, colors.surface);
    drawIcon(context, mdiExclamationThick, 10, colors.surface);
  }
  return context.getImageData(0, 0, canvas.width, canvas.height);
}
