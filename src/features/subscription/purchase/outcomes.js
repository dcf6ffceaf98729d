export const SUCCESSES = {
  purchased: "You're subscribed. Everything is unlocked.",
  restored: 'Your subscription is restored.',
};

export const NOTICES = {
  cancelled: {message: 'Purchase cancelled. You were not charged.'},
  declined: {
    error: true,
    message:
      'The payment was declined, and you were not charged. Check your payment method in the store.',
  },
  pending: {
    icon: 'time-outline',
    fill: 'sun',
    message:
      'Your purchase is waiting for approval. Cidou unlocks as soon as it clears.',
  },
  unconfirmed: {
    icon: 'time-outline',
    fill: 'sun',
    message: "Your payment is safe. We're confirming it, and will keep trying.",
  },
  offline: {
    icon: 'cloud-offline-outline',
    message: "You're offline. Connect to subscribe or restore a purchase.",
  },
  store_failed: {
    error: true,
    message: "Couldn't reach the store. Try again in a moment.",
  },
  nothing_to_restore: {
    message:
      'Nothing to restore: this store account has no running subscription.',
  },
  other_account: {
    error: true,
    message:
      'This purchase belongs to another Cidou account. Sign in to that account to use it.',
  },
  invalid_receipt: {
    error: true,
    message: "The store didn't recognise this purchase. Try Restore purchase.",
  },
  unavailable: {
    icon: 'storefront-outline',
    message:
      'Purchases are unavailable in this version of Cidou. A subscription bought on another device works here too.',
  },
};
