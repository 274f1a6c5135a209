import type { ObjectSource, PersonSource } from "./source-schema";
import type { Box } from "./svg";

export type Stand = NonNullable<PersonSource["stand"]>;

/** The scene coordinates of a drawing's anchor, and the drawing's scale and orientation. */
export interface Placement {
  x: number;
  y: number;
  scale: number;
  flip: boolean;
}

/** The default position of an object's bottom centre, and the box that the object is scaled to fit. */
type ObjectSlot = readonly [x: number, y: number, maxWidth: number, maxHeight: number];

export interface Layout {
  personXs: number[];
  /** Overrides the default scale, so that a gesture does not overlap the adjacent person. */
  personScale?: number;
  objectSlots: ObjectSlot[];
}

const CENTER_X = 500;
const EXTRA_OBJECT_SLOT: ObjectSlot = [CENTER_X, 880, 150, 150];
const PERSON_DEFAULTS = { counter: { y: 720, scale: 1 }, ground: { y: 862, scale: 0.78 } };

const OBJECT_PAIR_LAYOUT: Layout = {
  personXs: [],
  objectSlots: [
    [400, 860, 520, 450],
    [810, 875, 240, 240],
  ],
};
const OBJECTS_ONLY_LAYOUT: Layout = {
  personXs: [],
  objectSlots: [
    [500, 840, 440, 460],
    [170, 875, 240, 240],
    [830, 875, 240, 240],
  ],
};

/** The layouts for one, two and three people. */
const PEOPLE_LAYOUTS: Record<Stand, Layout[]> = {
  counter: [
    {
      personXs: [500],
      objectSlots: [
        [195, 872, 270, 270],
        [810, 872, 240, 240],
        [500, 878, 230, 170],
      ],
    },
    {
      personXs: [255, 745],
      objectSlots: [
        [500, 872, 280, 230],
        [145, 875, 210, 210],
        [855, 875, 210, 210],
      ],
    },
    {
      personXs: [165, 500, 835],
      personScale: 0.85,
      objectSlots: [
        [500, 875, 300, 195],
        [180, 875, 220, 185],
        [820, 875, 220, 185],
      ],
    },
  ],
  ground: [
    {
      personXs: [215],
      objectSlots: [
        [650, 850, 470, 420],
        [865, 882, 180, 190],
        [410, 884, 160, 160],
      ],
    },
    {
      personXs: [170, 830],
      objectSlots: [
        [500, 850, 390, 370],
        [665, 884, 150, 160],
        [335, 884, 150, 160],
      ],
    },
    {
      personXs: [135, 395, 860],
      personScale: 0.7,
      objectSlots: [
        [630, 860, 250, 290],
        [740, 886, 130, 140],
        [270, 886, 130, 140],
      ],
    },
  ],
};

/** Selects the default positions for a scene. `stands` has one item for each person, and the first decides. */
export function selectLayout(stands: Stand[], objectCount: number): Layout {
  const peopleLayout = stands[0] && PEOPLE_LAYOUTS[stands[0]][stands.length - 1];
  return peopleLayout ?? (objectCount === 2 ? OBJECT_PAIR_LAYOUT : OBJECTS_ONLY_LAYOUT);
}

/** Places the person at `index`. The anchor is the waist behind a counter, and the soles on the ground. */
export function placePerson(person: PersonSource & { stand: Stand }, index: number, layout: Layout): Placement {
  const defaults = PERSON_DEFAULTS[person.stand];
  const x = person.x ?? layout.personXs[index] ?? CENTER_X;
  return {
    x,
    y: person.y ?? defaults.y,
    scale: person.scale ?? layout.personScale ?? defaults.scale,
    // Figures gesture to the right, so the default turns them towards the centre.
    flip: person.flip ?? x > CENTER_X,
  };
}

/** Places the object at `index`. The anchor is the bottom centre of `inkBox`. */
export function placeObject(object: ObjectSource, index: number, layout: Layout, inkBox: Box): Placement {
  const [x, y, maxWidth, maxHeight] = layout.objectSlots[index] ?? EXTRA_OBJECT_SLOT;
  const fittedWidth = Math.min(maxWidth, (maxHeight * inkBox.width) / inkBox.height);
  return { x: object.x ?? x, y: object.y ?? y, scale: (object.width ?? fittedWidth) / inkBox.width, flip: object.flip };
}
