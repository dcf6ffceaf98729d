export const FONT_CREDITS = [
  {
    id: 'lexend',
    name: 'Lexend',
    what: 'The lettering of the app',
    by: 'The Lexend Project Authors',
    licence: 'SIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/lexend',
  },
  {
    id: 'noto-sans-sc',
    name: 'Noto Sans SC',
    what: 'Hanzi and pinyin',
    by: 'Adobe and Google',
    licence: 'SIL Open Font License 1.1',
    url: 'https://github.com/notofonts/noto-cjk',
  },
  {
    id: 'ionicons',
    name: 'Ionicons',
    what: 'Icons',
    by: 'Ionic',
    licence: 'MIT',
    url: 'https://github.com/ionic-team/ionicons',
  },
];
