/** The groups of a preview, in the order shown. */
export const GROUPS = [
  {
    name: 'matched',
    title: 'Matched',
    fill: 'mint',
    about: 'These will be added.',
  },
  {
    name: 'ambiguous',
    title: 'To check',
    fill: 'sun',
    about:
      'Each could be several words. The commonest is chosen: tap another to change it.',
  },
  {
    name: 'notFound',
    title: 'Not found',
    fill: 'coral',
    about: 'The dictionary has no entry for these.',
  },
  {
    name: 'already',
    title: 'Already in',
    fill: 'cyan',
    about: 'These are in your phrasebook, or came earlier in the list.',
  },
  {
    name: 'skipped',
    title: 'Headings',
    fill: 'inset',
    about: 'These look like titles, column names or remarks, and are left out.',
  },
];
