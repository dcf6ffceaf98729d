import {writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
);

const createTextLayer = ({text, x, y, size = 56}) => ({
  input: {
    text: {
      text: `<span foreground="#FFEFC2">${text}</span>`,
      font: `Noto Sans SC Medium ${size}px`,
      fontfile: FONT_PATH,
      rgba: true,
    },
  },
  left: x,
  top: y,
});

/** Returns a JPEG with each `{text, x, y, size}` label drawn in the app's bundled font. */
export const drawSign = (labels, {width = 640, height = 480} = {}) =>
  sharp({create: {width, height, channels: 3, background: '#6B2A20'}})
    .composite(labels.map(createTextLayer))
    .jpeg({quality: 90})
    .toBuffer();

/** Splits a label into one label per character, from top to bottom. */
export const createVerticalLabels = ({text, x, y, size}) =>
  [...text].map((character, index) => ({
    text: character,
    x,
    y: y + Math.round(index * size * 1.15),
    size,
  }));

export const MENU_LINES = [
  '牛肉面 18元',
  '宫保鸡丁 32元',
  '酸辣汤 12元',
  '今天学生喝茶免费',
];

/** Returns a JPEG of MENU_LINES under a Latin title. */
export const drawMenu = () => {
  const dishLabels = MENU_LINES.slice(0, -1).flatMap((line, rowIndex) => {
    const [dish, price] = line.split(' ');
    return [
      {text: dish, x: 70, y: 115 + rowIndex * 90, size: 52},
      {text: price, x: 455, y: 119 + rowIndex * 90, size: 52},
    ];
  });
  return drawSign([
    {text: 'MENU', x: 260, y: 44, size: 40},
    ...dishLabels,
    {text: MENU_LINES.at(-1), x: 175, y: 400, size: 36},
  ]);
};

// The BT.601 conversion from RGB to Y, Cb and Cr, with 4:2:0 subsampling.
const YUV_PLANES = [
  {subsampling: 1, offset: 16, weights: [0.257, 0.504, 0.098]},
  {subsampling: 2, offset: 128, weights: [-0.148, -0.291, 0.439]},
  {subsampling: 2, offset: 128, weights: [0.439, -0.368, -0.071]},
];

const encodePlane = async (image, width, {subsampling, offset, weights}) => {
  const rgb = await sharp(image)
    .resize(width / subsampling)
    .raw()
    .toBuffer();
  return Uint8ClampedArray.from({length: rgb.length / 3}, (_, pixelIndex) =>
    weights.reduce(
      (sum, weight, channel) => sum + weight * rgb[pixelIndex * 3 + channel],
      offset,
    ),
  );
};

/** Writes `image` to `videoPath` as a one-frame Y4M video, the format of Chromium's fake camera. */
export const writeStillVideo = async (image, videoPath) => {
  const {width, height} = await sharp(image).metadata();
  const planes = await Promise.all(
    YUV_PLANES.map(plane => encodePlane(image, width, plane)),
  );
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(videoPath, [header, ...planes]);
};
