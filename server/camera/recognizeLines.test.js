import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {getPackagedModels} from '../../dev/ocr.js';
import {
  MENU_LINES,
  createVerticalLabels,
  drawMenu,
  drawSign,
} from '../../test/support/images.js';
import {openTestDictionary} from '../../test/support/dictionary.js';
import {layOutLines} from './layout/index.js';
import {createOcrClient} from './ocr/createOcrClient.js';
import {recognizeLines} from './recognizeLines.js';

const dictionary = await openTestDictionary();
const ocr = createOcrClient(getPackagedModels);
after(ocr.onApplicationShutdown);

const dependencies = {
  ocr,
  layOutLines: boxes => layOutLines(boxes, dictionary),
};

const menuImage = await drawMenu();
const menuLines = await recognizeLines(menuImage, dependencies);

const recognizeSources = async image => {
  const lines = await recognizeLines(image, dependencies);
  return lines.map(line => line.source);
};

const containsPoint = (outline, point) =>
  point.every((value, axis) => {
    const values = outline.map(corner => corner[axis]);
    return Math.min(...values) < value && value < Math.max(...values);
  });

test('returns only the Chinese lines of a menu, in reading order', () => {
  assert.deepEqual(
    menuLines.map(line => line.source),
    MENU_LINES,
  );
});

test('separates the price from the dish', () => {
  const {text, price} = menuLines[0];
  assert.deepEqual({text, price}, {text: '牛肉面', price: '18 yuan'});
});

test('an outline extends from the dish to its price', () => {
  assert.ok(containsPoint(menuLines[0].outline, [0.15, 0.29]));
  assert.ok(containsPoint(menuLines[0].outline, [0.85, 0.29]));
});

test('an outline excludes the next line', () => {
  assert.ok(!containsPoint(menuLines[0].outline, [0.15, 0.48]));
});

const FIRST_DISH_POINTS = {
  90: [0.71, 0.15],
  180: [0.85, 0.71],
  270: [0.29, 0.85],
};

for (const [degrees, point] of Object.entries(FIRST_DISH_POINTS)) {
  test(`outlines follow an image that is rotated by ${degrees} degrees`, async () => {
    const image = await sharp(menuImage).rotate(Number(degrees)).toBuffer();
    const [firstLine] = await recognizeLines(image, dependencies);
    assert.ok(containsPoint(firstLine.outline, point));
  });
}

const MENU_TRANSFORMS = {
  'rotated by 12 degrees': image => image.rotate(12),
  'rotated by -25 degrees': image => image.rotate(-25),
  'rotated by 90 degrees': image => image.rotate(90),
  'rotated by 180 degrees': image => image.rotate(180),
  'rotated by 270 degrees': image => image.rotate(270),
  'with EXIF orientation 2': image =>
    image.flop().withMetadata({orientation: 2}),
  'enlarged to 24 megapixels': image => image.resize(5650),
  'with Gaussian blur': image => image.blur(2),
  'in low light': image => image.linear(0.25, 0),
  'in greyscale': image => image.toColourspace('b-w'),
  'in CMYK': image => image.toColourspace('cmyk'),
  'as a 16-bit PNG with alpha': image =>
    image.ensureAlpha().toColourspace('rgb16').png(),
};

for (const [description, transformImage] of Object.entries(MENU_TRANSFORMS)) {
  test(`recognizes the menu ${description}`, async () => {
    const image = await transformImage(sharp(menuImage)).toBuffer();
    assert.deepEqual(await recognizeSources(image), MENU_LINES);
  });
}

test('returns a two-column menu column by column, after its title', async () => {
  const columns = [
    ['蛋炒饭 15', '麻婆豆腐 28', '小笼包 20'],
    ['绿茶 10', '啤酒 12', '豆浆 16'],
  ];
  const labels = [{text: '菜单', x: 420, y: 40}];
  for (const [columnIndex, rows] of columns.entries()) {
    for (const [rowIndex, row] of rows.entries()) {
      const [dish, price] = row.split(' ');
      const x = 40 + columnIndex * 520;
      const y = 160 + rowIndex * 90;
      labels.push({text: dish, x, y, size: 44});
      labels.push({text: price, x: x + 300, y: y + 6, size: 44});
    }
  }
  const image = await drawSign(labels, {width: 960});
  assert.deepEqual(await recognizeSources(image), ['菜单', ...columns.flat()]);
});

test('returns closely set vertical dishes from right to left', async () => {
  const expectedLines = [
    '宫保鸡丁 21',
    '麻婆豆腐 24',
    '北京烤鸭 27',
    '糖醋排骨 30',
    '红烧牛肉 33',
    '扬州炒饭 36',
    '鱼香肉丝 39',
  ];
  const labels = expectedLines.flatMap((line, index) => {
    const [dish, price] = line.split(' ');
    const x = 480 - index * 56;
    return [
      ...createVerticalLabels({text: dish, x, y: 70, size: 48}),
      {text: price, x: x + 6, y: 340, size: 32},
    ];
  });
  assert.deepEqual(
    await recognizeSources(await drawSign(labels)),
    expectedLines,
  );
});

for (const degrees of [15, -15]) {
  test(`recognizes a long vertical line tilted by ${degrees} degrees`, async () => {
    const text = '今天学生喝茶免费';
    const sign = await drawSign(
      createVerticalLabels({text, x: 300, y: 30, size: 44}),
    );
    const image = await sharp(sign).rotate(degrees).toBuffer();
    assert.deepEqual(await recognizeSources(image), [text]);
  });
}

test('joins the characters of a letter-spaced word', async () => {
  const image = await drawSign([
    {text: '出', x: 140, y: 190, size: 90},
    {text: '口', x: 410, y: 195, size: 90},
  ]);
  assert.deepEqual(await recognizeSources(image), ['出口']);
});

test('recognizes a word that fills the image', async () => {
  const label = {text: '厕所', x: 100, y: 250, size: 700};
  const image = await drawSign([label], {width: 1600, height: 1200});
  assert.deepEqual(await recognizeSources(image), ['厕所']);
});

for (const [width, height] of [
  [640, 480],
  [1, 1],
  [8000, 2],
  [2, 8000],
]) {
  test(`returns no lines for a blank ${width}×${height} image`, async () => {
    assert.deepEqual(
      await recognizeSources(await drawSign([], {width, height})),
      [],
    );
  });
}
