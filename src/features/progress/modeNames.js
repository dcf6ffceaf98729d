export const MODE_NAMES = {
  reading: {title: 'Reading', icon: 'book', fill: 'cyan'},
  recall: {title: 'Recall', icon: 'chatbubble', fill: 'sun'},
  listening: {title: 'Listening', icon: 'headset', fill: 'mint'},
};
