export const PRIVACY = [
  {
    title: 'What we keep',
    twin: '数据',
    text: 'Your phone number or e-mail address, name, photo and settings; your starred words, cards and reviews; your tutor conversations and the text of your scans; your store receipts; and the entries that stay open without a subscription. We never see your card.',
  },
  {
    title: 'Searches and pictures',
    twin: '查词',
    text: 'With the dictionary downloaded, searching happens on your device. Without it, searches go to our server and are not kept there. A camera picture is read and then discarded.',
  },
  {
    title: 'Who sees it',
    twin: '分享',
    text: 'Study partners see your name, photo, streak and word count. Your number or address goes to the carrier of your sign-in code. Tutor messages and scanned text go to the language model that answers them. Cidou has no advertising or tracking, and your data is not sold.',
  },
  {
    title: 'Deleting your account',
    twin: '注销',
    text: 'Delete account, in Settings, removes all of this at once. We keep only a keyed hash of your number or address, so that the free trial is given once. It cannot be turned back into the number or address without our secret key.',
  },
  {
    title: 'Sign-in limits',
    twin: '安全',
    text: 'To stop anyone guessing codes, we count sign-in attempts for a day, under keyed hashes of the number or address and of the network address.',
  },
];
