import type { ImageSize } from '@buscue/types';

import {
  containsCentre,
  expandBox,
  getEnclosingBox,
  getHorizontalGap,
  getVerticalGap,
  type Box,
} from './box';
import {
  findVehicleIds,
  getSignArea,
  isAbovePlate,
  isRouteListLine,
  type Surroundings,
} from './placement';
import type { SceneLine } from './scene';
import { judgeSighting } from './select-route-codes';
import { describeSurroundings, findSightings, type Sighting } from './sightings';
import { isWord } from './text-shapes';
import { getRegionBox, type Crop, type View } from './view';

const MAX_CLOSE_UP_COUNT = 3;
const HORIZONTAL_STRETCH = 1.7;
const MAX_PIXEL_COUNT = 360_000;
const SIZE_STEP = 32;

interface Target {
  area: Box;
  /** The expected height of the route number, in frame pixels. */
  textHeight: number;
  kind: string;
}

function createCrop({ area, textHeight, kind }: Target, frame: ImageSize): Crop {
  const x = Math.max(0, Math.min(frame.width - 1, Math.round(area.x - area.width / 2)));
  const y = Math.max(0, Math.min(frame.height - 1, Math.round(area.y - area.height / 2)));
  const width = Math.max(1, Math.min(frame.width, Math.round(area.x + area.width / 2)) - x);
  const height = Math.max(1, Math.min(frame.height, Math.round(area.y + area.height / 2)) - y);
  const scale = Math.min(
    90 / textHeight,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height * HORIZONTAL_STRETCH)),
  );
  const roundSize = (size: number) => Math.max(2, Math.round(size / SIZE_STEP)) * SIZE_STEP;
  return {
    region: { x, y, width, height },
    outputSize: {
      width: roundSize(width * scale * HORIZONTAL_STRETCH),
      height: roundSize(height * scale),
    },
    ...{ kind },
  };
}

function isCovered(crop: Crop, views: readonly View[]): boolean {
  const box = getRegionBox(crop.region);
  return views.some((view) => {
    const viewBox = getRegionBox(view.region);
    const overlap =
      Math.min(box.width, Math.max(0, -getHorizontalGap(box, viewBox))) *
      Math.min(box.height, Math.max(0, -getVerticalGap(box, viewBox)));
    return (
      overlap >= 0.7 * box.width * box.height &&
      view.outputSize.width / view.region.width >=
        (0.75 * crop.outputSize.width) / crop.region.width
    );
  });
}

function getNumberTarget({ reading: { box } }: Sighting): Target {
  return {
    area: expandBox(box, box.height * 2.5, box.height * 1.2),
    textHeight: box.height,
    kind: 'num',
  };
}

function findDestinationTargets(s: Surroundings, frame: ImageSize): (Target & { rank: number })[] {
  const plates = findVehicleIds(s);
  const lists = s.scene.filter((line) => isRouteListLine(line, s.stopRouteCodes));
  const words = s.scene.filter(
    (line) =>
      isWord(line.text) &&
      !plates.includes(line) &&
      line.score >= 0.3 &&
      !lists.some((list) =>
        containsCentre(expandBox(list.box, list.box.height, list.box.height * 4), line.box),
      ),
  );
  const getRank = (line: SceneLine) => {
    const { box } = line;
    let rank = -Math.hypot(box.x / frame.width - 0.5, (box.y / frame.height - 0.3) * 1.5);
    if (plates.some((plate) => isAbovePlate(box, plate.box))) rank += 1;
    else if (
      plates.some(
        (plate) =>
          Math.abs(plate.box.y - box.y) < plate.box.width * 2.5 &&
          Math.abs(plate.box.x - box.x) < plate.box.width * 4,
      )
    )
      rank -= 1;
    return rank;
  };
  return words.map((line) => {
    const h = line.box.height;
    const block = getEnclosingBox(
      words
        .filter(
          (o) =>
            o.viewIndex === line.viewIndex &&
            getHorizontalGap(o.box, line.box) < h &&
            getVerticalGap(o.box, line.box) < h * 0.5,
        )
        .map((o) => o.box),
    );
    const margin = Math.max(h * 3.5, block.width * 0.6);
    return {
      area: expandBox(block, margin, h * 1.3),
      textHeight: h * 1.2,
      rank: getRank(line),
      kind: 'dest',
    };
  });
}

export function planCloseUp(
  views: readonly View[],
  stopRouteCodes: readonly string[],
): Crop | null {
  const frame = views[0]?.outputSize;
  const s = describeSurroundings(views, stopRouteCodes);
  if (!frame || s.scene.length === 0 || views.length > MAX_CLOSE_UP_COUNT) return null;

  const sightings = findSightings(s).filter(
    (x) => x.placement !== 'stop-sign' && x.placement !== 'bodywork',
  );
  const listed = sightings.filter(
    (x) =>
      judgeSighting(x, s) !== 'noise' || (x.reading.stopCode !== null && x.reading.score > 0.6),
  );
  const targets: Target[] = listed
    .filter((x) => x.agreeing.length < 2 || judgeSighting(x, s) !== 'match')
    .map(getNumberTarget);
  if (!sightings.some((x) => judgeSighting(x, s) === 'match')) {
    const ranked = [
      ...sightings
        .filter((x) => x.placement !== 'unknown')
        .map((x) => ({ ...getNumberTarget(x), rank: 2 })),
      ...findDestinationTargets(s, frame),
      ...findVehicleIds(s)
        .filter((p) => getSignArea(p.box).y > 0)
        .map((p) => {
          const a = getSignArea(p.box);
          return {
            area: {
              ...a,
              y: a.y + p.box.width * 0.6,
              height: p.box.width * 3.6,
              width: p.box.width * 6,
            },
            textHeight: p.box.width * 0.5,
            rank: (p.box.y / frame.height) * 0.3,
            kind: 'plate',
          };
        }),
      {
        area: {
          x: frame.width / 2,
          y: frame.height * 0.4,
          width: frame.width * 0.4,
          height: frame.height * 0.3,
        },
        textHeight: 16,
        rank: -0.35,
        kind: 'centre',
      },
    ].sort((a, b) => b.rank - a.rank);
    targets.push(...ranked);
  }
  return (
    targets.map((t) => createCrop(t, frame)).find((crop) => !isCovered(crop, views.slice(1))) ??
    null
  );
}
