import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { boxAround } from "../../geo/box";
import { layOutLabels } from "../label-layout";
import { findPinAt, layOutPins, toLayoutScale } from "../pin-layout";

const pin = (id, x, y, more = {}) => ({ id, name: id, kind: "animal", x, y, ...more });

describe("pins", () => {
  const neighbors = [pin("cafe", 0, 0, { kind: "food" }), pin("lion", 20, 0, { imageUrl: "/lion.jpg" })];

  it("cluster on the animal from afar, and part when zoomed in", () => {
    expect(layOutPins(neighbors, 1)).toMatchObject([{ id: "lion", x: 20, others: [{ id: "cafe" }] }]);
    expect(layOutPins(neighbors, 4).map(({ id }) => id)).toEqual(["lion", "cafe"]);
  });

  it("show an animal's picture only when zoomed in", () => {
    expect(layOutPins(neighbors, 0.2)[0].imageUrl).toBeUndefined();
    expect(layOutPins(neighbors, 2)[0].imageUrl).toBe("/lion.jpg");
  });

  it("never hide the selected one in a cluster", () => {
    const pins = [...neighbors, pin("gate", 5, 0, { kind: "exit", emphasis: "selected" })];
    expect(layOutPins(pins, 0.1)[0]).toMatchObject({ id: "gate", others: [] });
  });

  it("answer a touch within a thumb's reach", () => {
    const placed = layOutPins([pin("lion", 0, 0)], 2);
    expect(findPinAt(placed, { x: 11, y: 0 }, 2)?.id).toBe("lion");
    expect(findPinAt(placed, { x: 14, y: 0 }, 2)).toBeUndefined();
  });
});

describe("labels", () => {
  it("break a long name into two lines and cut the rest", () => {
    const placed = layOutPins([pin("a", 0, 0, { name: "Southern white rhinoceros and friends of the plains" })], 1);
    expect(layOutLabels(placed, [], 1)[0].lines).toEqual(["Southern white", "rhinoceros and fr…"]);
  });

  it("move a zone's name off the pin in its middle", () => {
    const rings = [
      [
        { x: -200, y: -200 },
        { x: 200, y: -200 },
        { x: 200, y: 200 },
        { x: -200, y: 200 },
      ],
    ];
    const zone = { ...boxAround({ x: 0, y: 0 }, 200), kind: "zone", name: "Savanna", rings, layer: 0 };
    const [label] = layOutLabels(layOutPins([pin("lion", 0, 0)], 1), [zone], 1);
    expect(label.lines).toEqual(["SAVANNA"]);
    expect(Math.abs(label.y)).toBe(40);
  });
});

it("at any zoom, every place is shown or counted, and no pin or label touches another", () => {
  const place = fc.record({
    x: fc.nat(400),
    y: fc.nat(400),
    name: fc.lorem({ maxCount: 5 }),
    imageUrl: fc.constantFrom("/picture.jpg", undefined),
  });
  const crowd = fc.array(place, { maxLength: 60, size: "max" });
  const overlap = (a, b) => a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;

  fc.assert(
    fc.property(crowd, fc.integer({ min: 10, max: 800 }), (places, percent) => {
      const scale = toLayoutScale(percent / 100);
      const pins = layOutPins(
        places.map(({ x, y, ...more }, index) => pin(`p${index}`, x, y, more)),
        scale,
      );
      const boxes = [
        ...pins.map(({ x, y, size }) => boxAround({ x: x * scale, y: y * scale }, size / 2)),
        ...layOutLabels(pins, [], scale).map(({ x, y, box }) => ({
          minX: x * scale + box.minX,
          maxX: x * scale + box.maxX,
          minY: y * scale + box.minY,
          maxY: y * scale + box.maxY,
        })),
      ];
      expect(pins.flatMap((shown) => [shown, ...shown.others])).toHaveLength(places.length);
      expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }),
    { seed: 1 },
  );
});
