import { HEALTH_INSURERS } from '../kinds/inferInsurer';
import { HUMAN_VACCINE_NAMES, PET_VACCINE_NAMES } from '../kinds/vaccineNames';

/** Both lists are comma-separated. */
interface TypeCues {
  /** What such a document calls itself. One in a heading is enough. */
  titles?: string;
  /** Terms that are typical of it. Several are needed. */
  hints?: string;
}

const VEHICLE_HINTS = 'vin, vehicle, make, model, vehicle identification number';
const PET_HINTS =
  'species, breed, canine, feline, veterinarian, veterinary, dvm, pet, animal, neutered, spayed';

/** These add to the catalog, where a type's label of two or more words is one of its titles. */
export const CUES_BY_TYPE_CODE: Record<string, TypeCues> = {
  driversLicense: {
    titles: `driver license, driver licence, driver's licence, driving licence, driving license,
      operator license, learner permit, learner's permit, instruction permit, permis de conduire,
      führerschein, permiso de conducción, licencia de conducir, patente di guida, rijbewijs,
      carta de condução, prawo jazdy, körkort, kørekort, førerkort, ajokortti,
      carteira nacional de habilitação`,
    hints: 'driver, dl, dln, class, restrictions, endorsements, hgt, eyes, donor, 4a, 4b',
  },
  passport: {
    titles: 'passport, passeport, pasaporte, reisepass, passaporto, passaporte, paspoort, paszport',
    hints: 'passport number, nationality, place of birth, authority',
  },
  identityCard: {
    titles: `identity card, identification card, id card, national id, carte d'identité,
      carte nationale d'identité, personalausweis, documento nacional de identidad, carta d'identità,
      carta di identità, cartão de cidadão, identiteitskaart, dowód osobisty, cédula de identidad`,
    hints: 'nationality, surname, given names, hgt, eyes',
  },
  residencePermit: {
    titles: `permanent resident, residence permit, residence card, employment authorization,
      work permit, titre de séjour, aufenthaltstitel, permiso de residencia, permesso di soggiorno`,
    hints: 'uscis, resident since, country of birth, type of permit',
  },
  socialInsuranceNumber: {
    titles:
      'social security, social insurance number, national insurance number, number has been established for',
  },
  healthInsurance: {
    titles: 'health plan, medical plan, medical insurance',
    hints: `member, member id, member name, member services, subscriber, subscriber id, group, rx bin,
      bin, rx pcn, pcn, rx grp, rx group, copay, copays, coinsurance, deductible, ppo, hmo, epo, pcp,
      payer id, office visit, specialist, urgent care, emergency room, in network, grp, pos, issuer,
      ${HEALTH_INSURERS}`,
  },
  publicHealthCoverage: {
    titles: `medicare, medicare health insurance, medicaid, health card, health santé, carte vitale,
      assurance maladie, gesundheitskarte, tessera sanitaria, tarjeta sanitaria, nhs medical card`,
    hints:
      'medicare number, entitled to, part a, part b, coverage starts, nhs number, personal health number',
  },
  prescriptionInsurance: {
    titles: 'prescription drug plan, prescription card, pharmacy benefit card',
    hints: 'member id, rx bin, rx pcn, rx grp',
  },
  dentalInsurance: {
    titles: 'dental plan, dental ppo, dental hmo, delta dental',
    hints: 'member id, subscriber, subscriber id, group, dentist',
  },
  visionInsurance: {
    titles: 'vision plan, vision benefits',
    hints: 'member id, group, frames, lenses',
  },
  overseasHealthCard: {
    titles: `european health insurance card, global health insurance card, carte européenne d'assurance maladie, europäische krankenversicherungskarte`,
  },
  vehicleInsurance: {
    titles: `auto insurance, automobile insurance, car insurance, motor insurance, proof of insurance,
      insurance identification card, liability insurance card, evidence of liability insurance,
      financial responsibility, auto policy`,
    hints: `${VEHICLE_HINTS}, insurance, naic, policy number, policy period, insured, named insured, policyholder`,
  },
  vehicleRegistration: {
    titles: `vehicle registration, registration card, registration certificate,
      certificate of registration, registration receipt, certificat d'immatriculation,
      zulassungsbescheinigung, permiso de circulación, carta di circolazione, kentekenbewijs`,
    hints: `${VEHICLE_HINTS}, registration, plate, registered owner, registered keeper, motor vehicles, dmv, immatriculation`,
  },
  prescription: {
    titles: 'prescription, ordonnance',
    hints: `rx, rx only, pharmacy, refill, refills, qty, quantity, prescriber, sig, by mouth, daily,
      tablet, tablets, capsule, capsules, date filled, discard after, ndc`,
  },
  vaccination: {
    titles: `immunizations, vaccinations, immunization summary, vaccination record,
      immunization record, immunisation record, immunization history,
      immunisation history, vaccination history, vaccine record, vaccination certificate,
      certificate of immunization, certificate of vaccination, vaccination card, covid certificate,
      vaccine administration record, carnet de vaccination, impfpass`,
    hints: `vaccine, vaccination, immunization, immunizations, dose, ${HUMAN_VACCINE_NAMES}`,
  },
  petVaccination: {
    titles:
      'vaccination record, vaccination history, vaccine record, vaccination certificate, certificate of vaccination',
    hints: `vaccine, vaccination, rabies, ${PET_HINTS}, ${PET_VACCINE_NAMES}`,
  },
  rabiesCertificate: {
    titles:
      'rabies vaccination certificate, certificate of rabies vaccination, rabies vaccination record',
    hints: `vaccine, vaccination, rabies, rabies tag, tag number, ${PET_HINTS}`,
  },
  travelVaccinationCertificate: { titles: 'international certificate of vaccination' },
  advanceDirective: { titles: 'advance directive, advance health care directive, living will' },
  appliance: { titles: 'warranty card, warranty certificate, product registration' },
  birthCertificate: {
    titles: 'certificate of birth, certificate of live birth, acte de naissance, geburtsurkunde',
  },
  citizenshipCertificate: { titles: 'certificate of citizenship, certificate of naturalization' },
  custodyOrder: { titles: 'custody order, parenting order, parenting plan' },
  deathCertificate: { titles: 'certificate of death' },
  diploma: { titles: 'diploma, degree certificate' },
  dischargeSummary: { titles: 'discharge summary, discharge instructions' },
  disasterInsurance: {
    titles: 'flood insurance, earthquake insurance',
    hints: 'policy number, policy period',
  },
  divorceDecree: { titles: 'divorce decree, decree of divorce, dissolution of marriage' },
  educationSupportPlan: {
    titles: 'individualized education program, 504 plan, education health and care plan',
  },
  financialAccount: { titles: 'bank statement, account statement' },
  financialPowerOfAttorney: { titles: 'power of attorney' },
  healthcareProxy: {
    titles: 'health care proxy, medical power of attorney, power of attorney for health care',
  },
  homeInsurance: {
    titles: 'homeowners insurance, homeowners policy, buildings insurance',
    hints: 'dwelling, personal property, policy number, policy period, named insured',
  },
  imagingStudy: { titles: 'radiology report, imaging report' },
  labResult: {
    titles: 'lab results, lab report, laboratory report, test results',
    hints: 'reference range, collected',
  },
  lease: { titles: 'lease agreement, rental agreement, tenancy agreement, residential lease' },
  lifeInsurance: { hints: 'beneficiary, death benefit, face amount, policy number, insured' },
  marriageCertificate: { titles: 'marriage certificate, certificate of marriage' },
  medicalVisit: { titles: 'visit summary' },
  membershipCard: { titles: 'membership card, library card' },
  microchip: { titles: 'microchip certificate, microchip registration', hints: PET_HINTS },
  militaryId: { titles: 'uniformed services, veteran identification card' },
  mortgage: { titles: 'mortgage statement, mortgage offer' },
  parkingPermit: { titles: 'parking permit, parking placard' },
  petInsurance: { hints: `policy number, ${PET_HINTS}` },
  petLicense: { titles: 'dog license, cat license, dog licence', hints: PET_HINTS },
  petTravelDocument: { titles: 'pet passport, animal health certificate', hints: PET_HINTS },
  propertyDeed: { titles: 'warranty deed, grant deed, quitclaim deed, title deed' },
  propertyTax: { titles: 'property tax, council tax' },
  rentersInsurance: {
    titles: 'renters insurance, renters policy, contents insurance',
    hints: 'personal property, policy number, policy period, named insured',
  },
  reportCard: { titles: 'report card, official transcript, academic transcript' },
  resuscitationOrder: { titles: 'do not resuscitate, polst' },
  taxReturn: { titles: 'income tax return' },
  transportBooking: { titles: 'boarding pass, e-ticket, flight confirmation' },
  travelAuthorization: { titles: 'travel authorization, travel authorisation' },
  travelInsurance: { hints: 'trip, policy number, insured' },
  trustedTraveler: { titles: 'global entry, tsa precheck, known traveler number' },
  utilityAccount: { titles: 'electricity bill, electric bill, gas bill, water bill, utility bill' },
  vehicleInspection: {
    titles: 'vehicle inspection report, mot test certificate, smog check, emissions test',
    hints: VEHICLE_HINTS,
  },
  vehicleTitle: {
    titles: 'certificate of title',
    hints: `${VEHICLE_HINTS}, lienholder, odometer, motor vehicles`,
  },
  visa: { hints: 'visa, visa type, entries, duration of stay, issuing post' },
  visionPrescription: {
    titles: 'eyeglass prescription, spectacle prescription, contact lens prescription',
    hints: 'sph, sphere, cyl, cylinder, axis',
  },
  will: { titles: 'last will and testament' },
};
