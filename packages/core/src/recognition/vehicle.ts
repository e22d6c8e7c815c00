import { containsCentre, getHorizontalGap, getVerticalGap, isSameRow, type Box } from './box';
import { isFleetNumber } from './text-shapes';
import type { PlacedText } from './tokens';

// A plate is about 0.5 m wide, so its width is the unit for distances on the front of a vehicle.

/** A destination sign is 1.3 to 3.8 m above the plate, which may be on either side of the front. */
const SIGN_AREA = { elevation: 5, width: 7, height: 5 };
/** Below the windscreen. */
const BODYWORK = { maxElevation: 2, maxOffset: 3 };
/** Fleet numbers are painted about as tall as a plate's characters. */
const MAX_FLEET_NUMBER_HEIGHT_RATIO = 1.5;
/** A route number is taller than a plate's characters; this allows for loose boxes. */
const MIN_ROUTE_NUMBER_HEIGHT_RATIO = 0.7;

export function isAbovePlate(box: Box, plate: Box): boolean {
  const signArea = {
    x: plate.x,
    y: plate.y - plate.width * SIGN_AREA.elevation,
    width: plate.width * SIGN_AREA.width,
    height: plate.width * SIGN_AREA.height,
  };
  return containsCentre(signArea, box);
}

/** True when `box` is between the plate and the windscreen, with fleet numbers and logos. */
export function isOnBodywork(box: Box, plate: Box): boolean {
  return (
    plate.y > box.y &&
    !isSameRow(box, plate) &&
    plate.y - box.y < plate.width * BODYWORK.maxElevation &&
    Math.abs(plate.x - box.x) < plate.width * BODYWORK.maxOffset
  );
}

/**
 * True for a route card in a corner of the windscreen. It is larger than the fleet number, unlike a
 * duty number, and it is to one side, unlike a route above the number of a stop on a narrow pole.
 */
function isWindscreenCard(box: Box, fleetNumber: Box): boolean {
  return (
    isOnBodywork(box, fleetNumber) &&
    box.height >= fleetNumber.height &&
    getHorizontalGap(box, fleetNumber) > 0 &&
    getVerticalGap(box, fleetNumber) > fleetNumber.height / 2
  );
}

export function isRouteNumberPosition(box: Box, plate: PlacedText): boolean {
  if (isFleetNumber(plate.text) && isWindscreenCard(box, plate.box)) return true;
  return (
    isAbovePlate(box, plate.box) && box.height >= plate.box.height * MIN_ROUTE_NUMBER_HEIGHT_RATIO
  );
}

export function isFleetNumberPosition(box: Box, plate: Box): boolean {
  return isOnBodywork(box, plate) && box.height < plate.height * MAX_FLEET_NUMBER_HEIGHT_RATIO;
}
