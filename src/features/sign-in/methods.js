import {emailSchema, phoneSchema} from '../../../core/validation/signIn.js';

export const METHODS = {
  phone: {
    title: 'Phone',
    changeTitle: 'Change number',
    schema: phoneSchema,
    field: {
      label: 'Phone number',
      icon: 'call-outline',
      placeholder: '+1 415 555 0100',
      hint: "Start with your country code. We'll text you six digits.",
      inputMode: 'tel',
      autoComplete: 'tel',
    },
  },
  email: {
    title: 'E-mail',
    changeTitle: 'Change address',
    schema: emailSchema,
    field: {
      label: 'E-mail address',
      icon: 'mail-outline',
      placeholder: 'name@example.com',
      hint: "We'll e-mail you six digits. There is no password to remember.",
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
};
