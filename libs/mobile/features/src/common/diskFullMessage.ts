export const DISK_FULL_MESSAGE = 'This phone is out of space. Free some up, then try again.';
