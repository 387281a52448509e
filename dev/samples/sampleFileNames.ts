export const SAMPLE_IMAGE_NAMES = [
  'drivers-license-front.jpg',
  'drivers-license-back.jpg',
  'passport.jpg',
  'insurance-card.jpg',
  'prescription-label.jpg',
  'vaccination-record.jpg',
  'rabies-certificate.jpg',
  'membership-card.jpg',
  'blank-photo.jpg',
] as const;

export type SampleFileName = (typeof SAMPLE_IMAGE_NAMES)[number] | 'discharge-summary.pdf';
