import type { ProfileKind } from '../entities/profile';

/** Both age limits are inclusive. */
export interface Suggestion {
  typeCode: string;
  minAgeYears?: number;
  maxAgeYears?: number;
}

/** In descending order of priority. */
export const SUGGESTIONS: Record<ProfileKind, readonly Suggestion[]> = {
  person: [
    { typeCode: 'emergencyContact' },
    { typeCode: 'healthInsurance' },
    { typeCode: 'birthCertificate', maxAgeYears: 17 },
    { typeCode: 'medication', minAgeYears: 65 },
    { typeCode: 'driversLicense', minAgeYears: 18 },
    { typeCode: 'healthSummary' },
    { typeCode: 'healthcareProvider' },
    { typeCode: 'healthcareProxy', minAgeYears: 65 },
    { typeCode: 'childcare', maxAgeYears: 4 },
    { typeCode: 'schoolEnrollment', minAgeYears: 4, maxAgeYears: 18 },
    { typeCode: 'passport' },
    { typeCode: 'pharmacy', minAgeYears: 18 },
    { typeCode: 'vaccination' },
    { typeCode: 'socialInsuranceNumber' },
    { typeCode: 'will', minAgeYears: 18 },
    { typeCode: 'financialPowerOfAttorney', minAgeYears: 50 },
    { typeCode: 'advanceDirective', minAgeYears: 18 },
    { typeCode: 'pickupAuthorization', maxAgeYears: 12 },
    { typeCode: 'treatmentConsent', maxAgeYears: 17 },
    { typeCode: 'dentalInsurance' },
    { typeCode: 'lifeInsurance', minAgeYears: 25, maxAgeYears: 64 },
    { typeCode: 'longTermCareInsurance', minAgeYears: 65 },
    { typeCode: 'visionInsurance' },
    { typeCode: 'schoolContact', minAgeYears: 4, maxAgeYears: 18 },
    { typeCode: 'reportCard', minAgeYears: 6, maxAgeYears: 18 },
    { typeCode: 'vehicleDetails', minAgeYears: 18 },
    { typeCode: 'vehicleRegistration', minAgeYears: 18 },
    { typeCode: 'vehicleInsurance', minAgeYears: 18 },
    { typeCode: 'roadsideAssistance', minAgeYears: 16 },
    { typeCode: 'itinerary' },
    { typeCode: 'childTravelConsent', maxAgeYears: 17 },
    { typeCode: 'loyaltyProgram', minAgeYears: 18 },
    { typeCode: 'trustedTraveler' },
    { typeCode: 'electronicDevice', minAgeYears: 10 },
    { typeCode: 'diploma', minAgeYears: 18 },
  ],
  pet: [
    { typeCode: 'veterinarian' },
    { typeCode: 'petVaccination' },
    { typeCode: 'petFeeding' },
    { typeCode: 'petDetails' },
    { typeCode: 'microchip' },
    { typeCode: 'emergencyContact' },
    { typeCode: 'emergencyVeterinarian' },
    { typeCode: 'petInsurance' },
    { typeCode: 'dailyRoutine' },
    { typeCode: 'emergencyProcedure' },
    { typeCode: 'petTravelDocument' },
    { typeCode: 'otherDocument' },
  ],
  home: [
    { typeCode: 'homeInsurance' },
    { typeCode: 'utilityShutoff' },
    { typeCode: 'wifiNetwork' },
    { typeCode: 'propertyDetails' },
    { typeCode: 'emergencyContact' },
    { typeCode: 'safetyEquipment' },
    { typeCode: 'utilityAccount' },
    { typeCode: 'appliance' },
    { typeCode: 'evacuationPlan' },
    { typeCode: 'vehicleDetails' },
    { typeCode: 'vehicleRegistration' },
    { typeCode: 'vehicleInsurance' },
    { typeCode: 'roadsideAssistance' },
    { typeCode: 'professionalAdvisor' },
  ],
};
