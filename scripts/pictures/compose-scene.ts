import { type Drawing, type DrawingLibrary, getMarkup } from "./drawing-library";
import { measureInkBox } from "./raster";
import { type Placement, placeObject, placePerson, selectLayout, type Stand } from "./scene-layout";
import type { ObjectSource, PersonSource, SceneSource } from "./source-schema";
import { type Box, createElement, getEnclosingSquare } from "./svg";

export const SCENE_BOX: Box = { x: 0, y: 0, width: 1000, height: 1000 };

/** In a figure's coordinates, whose origin is the waist. */
const FIGURE_SOLE_Y = 300;
const FIGURE_SHADOW_WIDTH = 290;

export function listSceneDrawings(scene: SceneSource, library: DrawingLibrary): Drawing[] {
  return [
    library.getDrawing("backdrops", scene.backdrop),
    ...scene.people.map(({ name }) => library.getDrawing("people", name)),
    ...scene.objects.map(({ name }) => library.getDrawing("objects", name)),
  ];
}

/** Returns the SVG markup of `scene` in the coordinates of `SCENE_BOX`. */
export async function composeScene(scene: SceneSource, library: DrawingLibrary): Promise<string> {
  const backdrop = library.getDrawing("backdrops", scene.backdrop);
  const defaultStand: Stand = backdrop.front === "" ? "ground" : "counter";
  const people = scene.people.map((person) => ({ ...person, stand: person.stand ?? defaultStand }));
  const layout = selectLayout(
    people.map(({ stand }) => stand),
    scene.objects.length,
  );
  const layers = { backObjects: "", counter: "", ground: "", frontObjects: "" };

  for (const [index, person] of people.entries()) {
    const drawing = library.getDrawing("people", person.name);
    layers[person.stand] += drawPerson(person, drawing, placePerson(person, index, layout));
  }
  for (const [index, object] of scene.objects.entries()) {
    const drawing = rotateDrawing(library.getDrawing("objects", object.name), object.rotate);
    const inkBox = await measureInkBox(drawing);
    const placement = placeObject(object, index, layout, inkBox);
    layers[object.behind ? "backObjects" : "frontObjects"] += drawObject(object, drawing, inkBox, placement);
  }
  return [backdrop.back, layers.backObjects, layers.counter, backdrop.front, layers.ground, layers.frontObjects].join(
    "",
  );
}

function rotateDrawing(drawing: Drawing, degrees: number): Drawing {
  const { x, y, width, height } = drawing.viewBox;
  const transform = `rotate(${degrees} ${x + width / 2} ${y + height / 2})`;
  return {
    ...drawing,
    viewBox: getEnclosingSquare(drawing.viewBox, Math.SQRT2),
    back: createElement("g", { transform }, getMarkup(drawing)),
    front: "",
  };
}

function drawPerson(person: PersonSource, drawing: Drawing, placement: Placement): string {
  const isOnGround = person.stand === "ground";
  const transform = `${formatTransform(placement)} translate(0 ${isOnGround ? -FIGURE_SOLE_Y : 0})`;
  const shadow = isOnGround && person.shadow ? drawShadow(placement, FIGURE_SHADOW_WIDTH) : "";
  return shadow + createElement("g", { transform }, getMarkup(drawing));
}

function drawObject(object: ObjectSource, drawing: Drawing, inkBox: Box, placement: Placement): string {
  const transform = [
    formatTransform(placement),
    `translate(${-(inkBox.x + inkBox.width / 2)} ${-(inkBox.y + inkBox.height)})`,
  ].join(" ");
  const shadow = object.shadow ? drawShadow(placement, inkBox.width) : "";
  return shadow + createElement("g", { transform }, getMarkup(drawing));
}

/** `width` is in the drawing's coordinates. */
function drawShadow({ x, y, scale }: Placement, width: number): string {
  const radiusX = width * scale * 0.47;
  const radiusY = Math.max(8, radiusX * 0.12);
  return createElement("ellipse", {
    cx: x,
    cy: y - radiusY / 4,
    rx: radiusX,
    ry: radiusY,
    fill: "#2B1A14",
    opacity: 0.16,
  });
}

function formatTransform({ x, y, scale, flip }: Placement): string {
  return `translate(${x} ${y}) scale(${flip ? -scale : scale} ${scale})`;
}
