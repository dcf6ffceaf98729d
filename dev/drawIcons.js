// Redraws the pictures in assets/ from the theme: `node dev/drawIcons.js`.
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {palettes} from '../src/theme/tokens.js';

const {sky, sun, onFill} = palettes.light;
const fontfile = fileURLToPath(
  import.meta
    .resolve('@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf'),
);

const draw = async ({name, side, beanShare, background}) => {
  const canvas = 100 / beanShare;
  const origin = (100 - canvas) / 2;
  const bean = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"
      viewBox="${origin} ${origin} ${canvas} ${canvas}">
      <path d="M0 50a50 50 0 1 1 50 50H6a6 6 0 0 1-6-6z" fill="${sun}"/>
    </svg>`;
  const glyphSide = Math.round(side * beanShare * 0.5);
  const text = {
    text: `<span foreground="${onFill}">词</span>`,
    font: 'Noto Sans SC Medium',
    fontfile,
    width: glyphSide,
    height: glyphSide,
    rgba: true,
  };
  const image = sharp(
    await sharp(Buffer.from(bean))
      .composite([{input: {text}}])
      .toBuffer(),
  );
  await (background ? image.flatten({background}) : image).toFile(
    `assets/${name}.png`,
  );
};

await draw({name: 'icon', side: 1024, beanShare: 0.66, background: sky});
await draw({name: 'adaptive-icon', side: 1024, beanShare: 0.44});
await draw({name: 'splash', side: 512, beanShare: 1});
await draw({name: 'favicon', side: 96, beanShare: 1});
