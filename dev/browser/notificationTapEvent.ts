/** Dispatch this CustomEvent on the app's window, with a recordId as its `detail`, to simulate a tap. */
export const NOTIFICATION_TAP_EVENT = 'notificationtap';
