export const KIND_ICONS = { sites: 'radio-tower', units: 'van-utility', recipients: 'email-multiple-outline' }
