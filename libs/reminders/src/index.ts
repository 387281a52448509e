export { type NotificationSync, startNotificationSync } from './startNotificationSync';
export { syncNotifications } from './syncNotifications';
