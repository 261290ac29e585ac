import { areaOf, centredOn, centreOf, intersect, sharedArea, type Rect } from '../images/geometry';
import { WHOLE_PHOTO, type Box } from '../redaction/boxes';

/** What one pass over the photo saw, in fractions of it, with a score from 0 to 1. */
export type Sighting = { box: Box; score: number };

const SAME_FACE_OVERLAP = 0.3;
const ENOUGH_VOTES = 0.16;
/** Detectors frame the eyes and the mouth. Hair, ears and chin identify a child too. */
const GROWTH = 1.5;

type Vote = Sighting & { pass: number };

function overlap(a: Rect, b: Rect): number {
  const shared = sharedArea(a, b);
  return shared / (areaOf(a) + areaOf(b) - shared);
}

function groupByFace(passes: Sighting[][]): Vote[][] {
  const votes = passes.flatMap((sightings, pass) => sightings.map((sighting) => ({ ...sighting, pass })));
  const groups: Vote[][] = [];
  for (const vote of votes.sort((a, b) => b.score - a.score)) {
    const group = groups.find(([surest]) => overlap(surest!.box, vote.box) >= SAME_FACE_OVERLAP);
    if (group) group.push(vote);
    else groups.push([vote]);
  }
  return groups;
}

/** Each pass counts once, with its best score. */
function tally(group: Vote[]): number {
  const best = new Map<number, number>();
  for (const { pass, score } of group) best.set(pass, Math.max(score, best.get(pass) ?? 0));
  return [...best.values()].reduce((sum, score) => sum + score, 0);
}

function meanBox(group: Vote[]): Box {
  const weight = group.reduce((sum, { score }) => sum + score, 0);
  const mean = (key: keyof Box): number =>
    group.reduce((sum, { box, score }) => sum + box[key] * score, 0) / weight;
  return { x: mean('x'), y: mean('y'), width: mean('width'), height: mean('height') };
}

function grow(box: Box): Box | null {
  const size = { width: box.width * GROWTH, height: box.height * GROWTH };
  return intersect(centredOn(centreOf(box), size), WHOLE_PHOTO);
}

/** One box for each face that the passes, taken together, are sure enough of. */
export function mergeSightings(passes: Sighting[][]): Box[] {
  return groupByFace(passes)
    .filter((group) => tally(group) >= ENOUGH_VOTES)
    .flatMap((group) => grow(meanBox(group)) ?? []);
}
