// Writes the Lottie files of the Reward scene: the coin springs in, rays turn, leaves scatter.
const { writeFileSync } = require("node:fs");

const CANVAS_SIZE = 480;
const CENTER = [CANVAS_SIZE / 2, CANVAS_SIZE / 2];
const FRAME_COUNT = 360;
const RAY_COUNT = 14;
const RAY_STYLES = {
  rewardLight: { color: "#ffffff", opacity: 0.8 },
  rewardDark: { color: "#74c0fc", opacity: 0.35 },
};
const LEAF_COUNT = 16;
const LEAF_COLORS = ["#40c057", "#f783ac", "#fab005", "#339af0"];

const createConstant = (value) => ({ a: 0, k: value });

/** valuesByFrame maps a frame number to the value at that frame. */
function createKeyframes(valuesByFrame) {
  const keyframes = Object.entries(valuesByFrame).map(([frame, value]) => ({
    t: Number(frame),
    s: [value].flat(),
    o: { x: 0.2, y: 0.4 },
    i: { x: 0.4, y: 1 },
  }));
  return { a: 1, k: keyframes };
}

function createTransform(overrides) {
  return {
    a: createConstant([0, 0]),
    p: createConstant([0, 0]),
    s: createConstant([100, 100]),
    r: createConstant(0),
    o: createConstant(100),
    ...overrides,
  };
}

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
}

function createFill(hexColor) {
  return {
    ty: "fl",
    c: createConstant([...parseColor(hexColor), 1]),
    o: createConstant(100),
  };
}

function createGroup(shapes, transform) {
  return {
    ty: "gr",
    it: [...shapes, { ty: "tr", ...createTransform(transform) }],
  };
}

function createPath(vertices, inTangents, outTangents) {
  const corners = vertices.map(() => [0, 0]);
  const path = {
    c: true,
    v: vertices,
    i: inTangents ?? corners,
    o: outTangents ?? corners,
  };
  return { ty: "sh", ks: createConstant(path) };
}

function createDisc(radius, color, offsetY = 0) {
  const size = createConstant([2 * radius, 2 * radius]);
  return createGroup([
    { ty: "el", p: createConstant([0, offsetY]), s: size },
    createFill(color),
  ]);
}

function createLeaf(length, color, transform) {
  const [x, y] = [0.42 * length, 0.25 * length];
  const outline = createPath(
    [
      [0, 0],
      [0, -length],
    ],
    [
      [x, -y],
      [-x, y],
    ],
    [
      [-x, -y],
      [x, y],
    ],
  );
  return createGroup([outline, createFill(color)], transform);
}

function createLayer(name, shapes, transform) {
  const ks = createTransform({ p: createConstant(CENTER), ...transform });
  return {
    ty: 4,
    nm: name,
    ip: 0,
    op: FRAME_COUNT + 1,
    st: 0,
    sr: 1,
    ks,
    shapes,
  };
}

function getPolarPoint(turnFraction, radius, [originX, originY] = [0, 0]) {
  const angle = 2 * Math.PI * turnFraction;
  return [
    originX + radius * Math.cos(angle),
    originY + radius * Math.sin(angle),
  ];
}

function createCoinLayer() {
  const stem = {
    ty: "rc",
    p: createConstant([0, 16]),
    s: createConstant([8, 40]),
    r: createConstant(4),
  };
  return createLayer(
    "coin",
    [
      createLeaf(40, "#e67700", {
        p: createConstant([0, 6]),
        r: createConstant(-54),
      }),
      createLeaf(46, "#f08c00", { r: createConstant(44) }),
      createGroup([stem, createFill("#e67700")]),
      createDisc(50, "#ffe066"),
      createDisc(66, "#fcc419"),
      createDisc(66, "#f08c00", 6),
    ],
    {
      s: createKeyframes({
        0: [0, 0],
        16: [120, 120],
        28: [94, 94],
        40: [100, 100],
      }),
      r: createKeyframes({ 0: -35, 20: 8, 40: 0 }),
    },
  );
}

function createRayLayer({ color, opacity }) {
  const radius = CANVAS_SIZE / 2;
  const rays = Array.from({ length: RAY_COUNT }, (_, index) =>
    createPath([
      [0, 0],
      getPolarPoint(index / RAY_COUNT, radius),
      getPolarPoint((index + 0.5) / RAY_COUNT, radius),
    ]),
  );
  // Two color stops (offset, r, g, b), then two opacity stops (offset, alpha).
  const stops = [
    0,
    ...parseColor(color),
    1,
    ...parseColor(color),
    0,
    opacity,
    1,
    0,
  ];
  const radialFade = {
    ty: "gf",
    t: 2,
    r: 1,
    o: createConstant(100),
    s: createConstant([0, 0]),
    e: createConstant([radius, 0]),
    h: createConstant(0),
    a: createConstant(0),
    g: { p: 2, k: createConstant(stops) },
  };
  return createLayer("rays", [createGroup([...rays, radialFade])], {
    s: createKeyframes({ 0: [20, 20], 30: [100, 100] }),
    r: createKeyframes({ 0: 0, [FRAME_COUNT]: 90 }),
  });
}

function createScatteredLeafLayer(index) {
  const startFrame = 6 + (index % 4) * 2;
  const distance = 98 + ((index * 3) % 5) * 9;
  const destination = getPolarPoint(
    (index + 0.3) / LEAF_COUNT,
    distance,
    CENTER,
  );
  const color = LEAF_COLORS[index % LEAF_COLORS.length];
  return createLayer(
    `leaf ${index}`,
    [createLeaf(17, color, { p: createConstant([0, 8]) })],
    {
      p: createKeyframes({
        [startFrame]: CENTER,
        [startFrame + 40]: destination,
      }),
      s: createKeyframes({
        [startFrame]: [0, 0],
        [startFrame + 16]: [100, 100],
      }),
      r: createKeyframes({ [startFrame]: 0, [FRAME_COUNT]: 200 + index * 47 }),
    },
  );
}

const createAnimation = (rayStyle) => ({
  v: "5.7.0",
  nm: "reward",
  fr: 60,
  ip: 0,
  op: FRAME_COUNT,
  w: CANVAS_SIZE,
  h: CANVAS_SIZE,
  assets: [],
  layers: [
    createCoinLayer(),
    ...Array.from({ length: LEAF_COUNT }, (_, index) =>
      createScatteredLeafLayer(index),
    ),
    createRayLayer(rayStyle),
  ].map((layer, index) => ({ ...layer, ind: index + 1 })),
});

const roundNumber = (key, value) =>
  typeof value === "number" ? Number(value.toFixed(3)) : value;

for (const [name, rayStyle] of Object.entries(RAY_STYLES)) {
  writeFileSync(
    `src/assets/animations/${name}.json`,
    JSON.stringify(createAnimation(rayStyle), roundNumber),
  );
}
