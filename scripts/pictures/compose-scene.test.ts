import sharp from "sharp";

import { composeScene, SCENE_BOX } from "./compose-scene";
import { sceneSchema } from "./source-schema";
import { createDocument } from "./svg";
import { createSvg, TestProject } from "./test-project";

const COLORS = { wall: "ffffff", counter: "00ff00", person: "0000ff", ball: "ff0000" };

let project: TestProject;

beforeEach(() => {
  project = new TestProject();
  project.writeSources({
    "backdrops/shop.svg": createSvg(
      `<g id="back"><rect width="1000" height="1000" fill="#${COLORS.wall}"/></g>
       <g id="front"><rect y="715" width="1000" height="285" fill="#${COLORS.counter}"/></g>`,
      "0 0 1000 1000",
    ),
    "people/clerk.svg": createSvg(
      `<rect x="-90" y="-400" width="180" height="700" fill="#${COLORS.person}"/>`,
      "-260 -500 520 810",
    ),
  });
});

afterEach(() => {
  project.removeDirectory();
});

async function getPixelColor(sceneFields: object, x: number, y: number): Promise<string> {
  const scene = sceneSchema.parse({ backdrop: "shop", ...sceneFields });
  const markup = await composeScene(scene, project.readSources().library);
  const image = sharp(createDocument(markup, SCENE_BOX, SCENE_BOX.width));
  const pixel = await image.extract({ left: x, top: y, width: 1, height: 1 }).removeAlpha().raw().toBuffer();
  return pixel.toString("hex");
}

function createGradientSvg(color: string): string {
  return createSvg(
    `<linearGradient id="a"><stop stop-color="${color}"/></linearGradient>
     <rect width="128" height="128" fill="url(#a)"/>`,
  );
}

describe("composeScene", () => {
  it("puts a person behind the counter by default", async () => {
    const scene = { people: ["clerk"] };

    expect(await getPixelColor(scene, 500, 700)).toBe(COLORS.person);
    expect(await getPixelColor(scene, 500, 800)).toBe(COLORS.counter);
  });

  it("puts a person on the ground in front of the counter", async () => {
    expect(await getPixelColor({ people: [{ name: "clerk", stand: "ground", x: 500 }] }, 500, 800)).toBe(COLORS.person);
  });

  it("positions and scales an object by its visible pixels", async () => {
    const scene = { objects: [{ name: "ball", x: 500, y: 600, width: 200 }] };

    expect(await getPixelColor(scene, 500, 405)).toBe(COLORS.ball);
    expect(await getPixelColor(scene, 500, 395)).toBe(COLORS.wall);
  });

  it("draws a person over an object with behind set", async () => {
    const scene = { people: ["clerk"], objects: [{ name: "ball", x: 500, y: 600, behind: "yes" }] };

    expect(await getPixelColor(scene, 500, 500)).toBe(COLORS.person);
  });

  it("isolates equal ids in different drawings", async () => {
    project.writeSources({
      "objects/first.svg": createGradientSvg("#112233"),
      "objects/second.svg": createGradientSvg("#445566"),
    });

    expect(await getPixelColor({ objects: ["first", { name: "second", x: 800, y: 600 }] }, 800, 550)).toBe("445566");
  });
});
