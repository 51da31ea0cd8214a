export { SubscriptionNotice } from './SubscriptionNotice';
