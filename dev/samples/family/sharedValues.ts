export const HOME_ADDRESS = '128 Alder Street, Lakeside, WM 00142';

export const ELENA_CONTACT = { fullName: 'Elena Rivera', phone: '(555) 010-0142' };

export const DANIEL_CONTACT = { fullName: 'Daniel Rivera', phone: '(555) 010-0143' };

export const FAMILY_HEALTH_PLAN = {
  insurer: 'Westmark Health',
  planName: 'Family Choice PPO',
  memberId: 'EVH482915506',
  groupNumber: '208841',
  subscriberName: 'Daniel Rivera',
  phone: '(555) 010-0120',
};
