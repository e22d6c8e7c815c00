import type { ImageSize } from '@buscue/types';

import { expandBox, getEnclosingBox, isNear, type Box } from './box';
import { DEFAULT_STRETCH, type Target } from './crop';
import type { Scene } from './scene';
import { isFleetNumber } from './text-shapes';
import { isAbovePlate, isOnBodywork } from './vehicle';

// Where a rider who aims at a bus has its parts, in fractions of the frame's sides.
const EXPECTED_SIGN = { x: 0.5, y: 0.3 };
const EXPECTED_PLATE = { x: 0.5, y: 0.75 };
/** A plate is below the camera, and so below the horizon. A number above it is on a roof. */
const MIN_PLATE_Y = 0.45;
/** A destination sign is above the camera. */
const MAX_DESTINATION_Y = 0.55;
const DISTANT_BUS_AREA = { x: 0.5, y: 0.4, width: 0.4, height: 0.3 };
/** This area is scaled down, which merges the dots of a near dot-matrix sign into strokes. */
const NEAR_BUS_AREA = { x: 0.5, y: 0.3, width: 1, height: 0.6 };
const MIN_NEAR_TEXT_HEIGHT_PX = 36;

/** In plate widths. */
const SIGN_ABOVE_PLATE = { elevation: 4.2, width: 6, height: 4.4, textHeight: 0.5 };
/** In widths of a fleet number, which is wider than a plate and just below the windscreen. */
const SIGN_ABOVE_FLEET_NUMBER = { elevation: 2.2, width: 5.6, height: 4.6, textHeight: 0.4 };

// In heights of the destination's text.
const SAME_BLOCK_GAP = { x: 1, y: 0.5 };
const STOP_NAME_GAP = { x: 1, y: 4 };
const NUMBER_MARGIN = { x: 3.5, y: 1.3 };
const NUMBER_HEIGHT = 1.2;
/** A short destination leaves a wide gap before the number. In widths of the destination. */
const MIN_NUMBER_MARGIN = 0.6;

function getOffset(box: Box, expected: { x: number; y: number }, frameSize: ImageSize): number {
  return Math.hypot(box.x / frameSize.width - expected.x, box.y / frameSize.height - expected.y);
}

function sortByOffset(boxes: Box[], expected: { x: number; y: number }, frameSize: ImageSize) {
  return [...boxes].sort(
    (first, second) =>
      getOffset(first, expected, frameSize) - getOffset(second, expected, frameSize),
  );
}

/** The detector often finds a destination and misses the number on either side of it. */
function getDestinationTarget(name: Box, names: Box[]): Target {
  const block = getEnclosingBox(names.filter((other) => isNear(name, other, SAME_BLOCK_GAP)));
  const marginX = Math.max(name.height * NUMBER_MARGIN.x, block.width * MIN_NUMBER_MARGIN);
  return {
    area: expandBox(block, marginX, name.height * NUMBER_MARGIN.y),
    textHeight: name.height * NUMBER_HEIGHT,
    stretch: DEFAULT_STRETCH,
  };
}

function getPlateTarget(plate: Box, layout: typeof SIGN_ABOVE_PLATE): Target {
  const { elevation, width, height, textHeight } = layout;
  const unit = plate.width;
  return {
    area: { x: plate.x, y: plate.y - unit * elevation, width: unit * width, height: unit * height },
    textHeight: unit * textHeight,
    stretch: DEFAULT_STRETCH,
  };
}

/** The number's height is unknown, so the crop's pixel limit alone sets the scale. */
function getFixedTarget(fractions: Box, { width, height }: ImageSize): Target {
  const area = {
    x: fractions.x * width,
    y: fractions.y * height,
    width: fractions.width * width,
    height: fractions.height * height,
  };
  return { area, textHeight: 1, stretch: DEFAULT_STRETCH };
}

/** Returns the names that could be a destination, leaving out stop names and logos on bodywork. */
function findNames({ names, routeLists, frameSize }: Scene, plates: Box[]): Box[] {
  const isLogo = (box: Box) =>
    !plates.some((plate) => isAbovePlate(box, plate)) &&
    plates.some((plate) => isOnBodywork(box, plate));
  const isStopName = (box: Box) => routeLists.some((list) => isNear(list.box, box, STOP_NAME_GAP));
  const boxes = names.map((line) => line.box).filter((box) => !isLogo(box) && !isStopName(box));
  return sortByOffset(boxes, EXPECTED_SIGN, frameSize);
}

/** Returns the areas where a route number that no view has read may be, most likely first. */
export function findSearchTargets(scene: Scene): Target[] {
  const { frameSize } = scene;
  const plates = sortByOffset(
    scene.plates.map((line) => line.box).filter((box) => box.y > frameSize.height * MIN_PLATE_Y),
    EXPECTED_PLATE,
    frameSize,
  );
  const hasOnlyFleetNumbers = scene.plates.every((line) => isFleetNumber(line.text));
  const plateLayout = hasOnlyFleetNumbers ? SIGN_ABOVE_FLEET_NUMBER : SIGN_ABOVE_PLATE;
  const plateTargets = plates.slice(0, 1).map((plate) => getPlateTarget(plate, plateLayout));

  const names = findNames(scene, plates);
  const destinationTargets = names
    .filter((box) => plates.some((plate) => isAbovePlate(box, plate)))
    .map((box) => getDestinationTarget(box, names));
  const nameTargets = names
    .filter((box) => box.y < frameSize.height * MAX_DESTINATION_Y)
    .map((box) => getDestinationTarget(box, names));

  const hasNearText = [...plates, ...names].some((box) => box.height >= MIN_NEAR_TEXT_HEIGHT_PX);
  const fixedAreas = hasNearText ? [NEAR_BUS_AREA, DISTANT_BUS_AREA] : [DISTANT_BUS_AREA];

  // One target of each kind comes first, because adverts can supply any number of names.
  const firstTargets =
    destinationTargets.length > 0
      ? [...destinationTargets.slice(0, 1), ...plateTargets]
      : [...plateTargets, ...nameTargets.slice(0, 1)];
  return [
    ...firstTargets,
    ...fixedAreas.map((area) => getFixedTarget(area, frameSize)),
    ...destinationTargets,
    ...nameTargets,
  ];
}
