import type { Columns } from './Printout';

/** A field key, or text that is the same in every row. */
export type CellPart = string | { text: string };

/** Assigns fields to columns. Any other field is printed under the cells, with its label. */
interface RowLayout {
  titleKeys: readonly string[];
  cells: readonly (readonly CellPart[])[];
}

export interface TableLayout {
  columns: Columns;
  /** By type code. A record of another type has its catalog title and no cells. */
  rowLayouts: Record<string, RowLayout>;
}

export const ALLERGY_TABLE: TableLayout = {
  columns: { labels: ['Allergen', 'Severity', 'Reaction'], widthPercentages: [30, 20, 50] },
  rowLayouts: { allergy: { titleKeys: ['allergen'], cells: [['severity'], ['reaction']] } },
};

export const CURRENT_MEDICATION_TABLE: TableLayout = {
  columns: { labels: ['Medication', 'Dose', 'When', 'For'], widthPercentages: [30, 20, 28, 22] },
  rowLayouts: {
    medication: {
      titleKeys: ['medicationName', 'strength'],
      cells: [['dose', 'route'], ['status', 'schedule'], ['indication']],
    },
    supplement: {
      titleKeys: ['productName'],
      cells: [['dose'], ['status', 'schedule'], ['indication']],
    },
    rescueMedication: {
      titleKeys: ['medicationName'],
      cells: [['dose'], [{ text: 'In an emergency' }, 'indication']],
    },
  },
};

const STOPPED_MEDICATION_CELLS = [[{ text: 'No longer taken' }], ['startDate'], ['endDate']];

/** Each row repeats the status, because a page break can separate it from its heading. */
export const STOPPED_MEDICATION_TABLE: TableLayout = {
  columns: {
    labels: ['Medication', 'Status', 'Started', 'Stopped'],
    widthPercentages: [30, 20, 28, 22],
  },
  rowLayouts: {
    medication: { titleKeys: ['medicationName', 'strength'], cells: STOPPED_MEDICATION_CELLS },
    supplement: { titleKeys: ['productName'], cells: STOPPED_MEDICATION_CELLS },
  },
};

export const PAUSED_MEDICATION_TABLE: TableLayout = {
  columns: { widthPercentages: [30, 70] },
  rowLayouts: {
    medication: {
      titleKeys: ['medicationName', 'strength'],
      cells: [[{ text: 'Not taken at present' }]],
    },
    supplement: { titleKeys: ['productName'], cells: [[{ text: 'Not taken at present' }]] },
  },
};

export const CONTACT_TABLE: TableLayout = {
  columns: { widthPercentages: [30, 48, 22] },
  rowLayouts: {
    emergencyContact: {
      titleKeys: ['fullName'],
      cells: [['relationship', 'isDecisionMaker', 'hasKey'], ['phone']],
    },
    healthcareProxy: {
      titleKeys: ['agentName'],
      cells: [['relationship', { text: 'Health care decision-maker' }], ['agentPhone']],
    },
    healthcareProvider: {
      titleKeys: ['providerName'],
      cells: [['role', 'specialty', 'practiceName'], ['phone']],
    },
    pickupAuthorization: { titleKeys: ['fullName'], cells: [['relationship'], ['phone']] },
    veterinarian: {
      titleKeys: ['clinicName'],
      cells: [['veterinarianName', 'openingHours'], ['phone']],
    },
    emergencyVeterinarian: {
      titleKeys: ['clinicName'],
      cells: [[{ text: 'Emergency vet' }, 'openingHours'], ['phone']],
    },
  },
};

export const PET_FEEDING_TABLE: TableLayout = {
  columns: { labels: ['Food', 'Each meal', 'When', 'Kept in'], widthPercentages: [30, 20, 28, 22] },
  rowLayouts: {
    petFeeding: {
      titleKeys: ['foodName'],
      cells: [['portionPerMeal'], ['mealTimes'], ['storageLocation']],
    },
  },
};

/** A title beside the record's text. It suits a record of any type. */
export const TITLED_TEXT_TABLE: TableLayout = {
  columns: { widthPercentages: [30, 70] },
  rowLayouts: {
    calmingStrategy: { titleKeys: ['trigger'], cells: [['calmingTechniques']] },
    dailyRoutine: { titleKeys: ['timeOfDay'], cells: [['activity', 'daysOfWeek']] },
    emergencyProcedure: { titleKeys: ['scenario'], cells: [['steps']] },
    healthInsurance: { titleKeys: ['insurer'], cells: [] },
    petInsurance: { titleKeys: ['insurer'], cells: [] },
    publicHealthCoverage: { titleKeys: ['programName'], cells: [] },
    resuscitationOrder: { titleKeys: ['cprDecision'], cells: [] },
  },
};
