/** A release build's `.env`. */
export const SETTINGS = {
  API_URL: 'https://sync.monthcast.test',
  PRIVACY_POLICY_URL: 'https://monthcast.test/privacy',
  TERMS_URL: 'https://monthcast.test/terms',
  IOS_SUBSCRIPTIONS_URL: 'https://apple.test/subscriptions',
  ANDROID_SUBSCRIPTIONS_URL: 'https://play.test/subscriptions?sku=a&package=b',
};
