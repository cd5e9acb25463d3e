import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { bareFrame, overlayFrame, stripFrame } from "../frames";
import { record, redo, startHistory, undo } from "../history";
import { captionArt, readCaption, wrapWords } from "../labels";
import { newShot, pictureArt, type Scene } from "../scene";
import { addLayer, bringForward, duplicateLayer, replaceCaption, SPOTS } from "../scene-edits";
import { cropShot, findLayerAt, placeHandle, placeLayer } from "../scene-geometry";
import { applyMove, LAYER_SIZE, moveByHandle, takeHold } from "../scene-moves";

const PREVIEW = { width: 300, height: 400 };
const SQUARE = { width: 1, height: 1 };
const PHOTO = { kind: "shot", index: 0 } as const;
const FIRST = { kind: "layer", id: 1 } as const;
const SEEDED = { seed: 4, numRuns: 200 };

function sceneOf(photo = { width: 2048, height: 1536 }): Scene {
  const frame = overlayFrame("frame", pictureArt("frame.png"), PREVIEW);
  return { frame, shots: [newShot({ uri: "photo.jpg", ...photo })], layers: [] };
}

const withSticker = (scene: Scene, side: number) =>
  addLayer(scene, pictureArt("lion.png"), SQUARE, { x: 0.5, y: 0.5, width: side, height: side });

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anySize = fc.record({ width: fc.integer({ min: 1, max: 2048 }), height: fc.integer({ min: 1, max: 2048 }) });
const anyMoves = fc.array(
  fc.record({ dx: between(-2, 2), dy: between(-2, 2), scale: between(0.01, 20), rotation: between(-7, 7) }),
);

describe("a photo in its window", () => {
  it("always fills the window undistorted, however it is dragged and zoomed", () => {
    fc.assert(
      fc.property(anySize, anyMoves, (photo, moves) => {
        const { shots } = moves.reduce((scene, move) => applyMove(scene, PHOTO, move), sceneOf(photo));
        const crop = cropShot(shots[0], PREVIEW);
        expect(crop.width / crop.height).toBeCloseTo(3 / 4);
        expect(Math.min(crop.x, crop.y)).toBeGreaterThan(-1e-6);
        expect(Math.max(crop.x + crop.width - photo.width, crop.y + crop.height - photo.height)).toBeLessThan(1e-6);
      }),
      SEEDED,
    );
  });

  it("comes straight back after being dragged past its edge", () => {
    const pastEdge = applyMove(sceneOf(), PHOTO, { dx: 5 });
    const { shots } = applyMove(pastEdge, PHOTO, { dx: -0.1 });
    expect(cropShot(shots[0], PREVIEW).x).toBeCloseTo(115.2);
  });

  it("is the shot under the finger in a strip", () => {
    const strip = { ...sceneOf(), frame: stripFrame("cream") };
    expect(takeHold(strip, PHOTO, { x: 50, y: 170 }, { width: 100, height: 300 }).selection).toEqual({
      kind: "shot",
      index: 2,
    });
  });
});

describe("a frame", () => {
  it("has its overlay's shape at the export's size", () => {
    expect(overlayFrame("wide", pictureArt("wide.png"), { width: 900, height: 600 })).toMatchObject({
      width: 2048,
      height: 1365,
    });
  });

  it("is a workable shape around a bare panorama", () => {
    expect(bareFrame({ width: 2048, height: 100 })).toMatchObject({ width: 2048, height: 853 });
  });
});

describe("a sticker", () => {
  it("keeps its shape, a usable size and a handle inside the picture", () => {
    fc.assert(
      fc.property(anyMoves, (moves) => {
        const [layer] = moves.reduce(
          (scene, move) => applyMove(scene, FIRST, move),
          withSticker(sceneOf(), 0.3),
        ).layers;
        const handle = placeHandle(layer, PREVIEW);
        expect(layer.width).toBeCloseTo(layer.height);
        expect(layer.width).toBeGreaterThan(LAYER_SIZE.min - 1e-9);
        expect(handle.x > 0 && handle.x < PREVIEW.width && handle.y > 0 && handle.y < PREVIEW.height).toBe(true);
      }),
      SEEDED,
    );
  });

  it("doubles and turns a quarter when its handle is dragged so", () => {
    const scene = withSticker(sceneOf(), 0.2);
    const corner = placeHandle(scene.layers[0], PREVIEW);
    expect(takeHold(scene, FIRST, corner, PREVIEW).byHandle).toBe(true);

    const move = moveByHandle(scene.layers[0], corner, { x: 90, y: 260 }, PREVIEW);
    const [layer] = applyMove(scene, FIRST, move).layers;
    expect(placeLayer(layer, PREVIEW).width).toBeCloseTo(120);
    expect(layer.rotation).toBeCloseTo(Math.PI / 2);
  });

  it("can be picked from under a larger one", () => {
    const scene = withSticker(withSticker(sceneOf(), 0.2), 0.9);
    expect(findLayerAt(scene, { x: 150, y: 200 }, PREVIEW)?.id).toBe(1);
  });

  it("is duplicated beside itself, and can be brought back over its copy", () => {
    const one = withSticker(sceneOf(), 0.3);
    const two = duplicateLayer(one, one.layers[0]);
    expect(two.layers[1].x).toBeGreaterThan(two.layers[0].x);
    expect(bringForward(two, two.layers[0]).layers.map(({ id }) => id)).toEqual([2, 1]);
  });
});

describe("a caption", () => {
  it("keeps its letters' size when it is shortened, and shrinks rather than leave the picture when lengthened", () => {
    const art = captionArt({ text: "Hi", style: "white" });
    const scene = addLayer(sceneOf(), art, { width: 2, height: 1 }, SPOTS.caption);
    const sizeAfter = (width) => replaceCaption(scene, 1, art, { width, height: 1 }).layers[0];

    expect(sizeAfter(0.5)).toMatchObject({ width: expect.closeTo(0.2), height: expect.closeTo(0.2) });
    expect(sizeAfter(6)).toMatchObject({ width: expect.closeTo(0.72), height: expect.closeTo(0.06) });
  });

  it("wraps into even lines", () => {
    expect(wrapWords("  Best day ever with the\nwhole wild family ", 24)).toEqual([
      "Best day ever with ",
      "the whole wild family",
    ]);
  });

  it("wraps Chinese, which has no spaces, keeping a comma with its character and a family emoji whole", () => {
    expect(wrapWords("我们今天去了，动物园看狮子", 7)).toEqual(["我们今天去了，", "动物园看狮子"]);
    expect(wrapWords("👨‍👩‍👧‍👦👨‍👩‍👧‍👦", 7)).toEqual(["👨‍👩‍👧‍👦👨‍👩‍👧‍👦"]);
  });

  it.each(["Mia & Leo met <three> giraffes 🦒 today", "今日は家族みんなで zoo へ行って、ライオンを見ました。"])(
    "is read back for editing as it was written: %s",
    (text) => {
      const caption = { text, style: "mango" } as const;
      expect(readCaption(captionArt(caption))).toEqual(caption);
    },
  );
});

describe("the history", () => {
  it("undoes and redoes, and forgets the undone steps at the next edit", () => {
    const undone = undo(record(record(startHistory("a"), "b"), "c"));
    expect(undone.present).toBe("b");
    expect(redo(undone).present).toBe("c");
    expect(redo(record(undone, "d")).present).toBe("d");
    expect(undo(undo(undone)).present).toBe("a");
  });
});
