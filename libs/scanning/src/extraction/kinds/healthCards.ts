import { createVocabularyParser } from '../values/createVocabularyParser';
import { parseCode } from '../values/parseIdentifier';
import { createPatternParser } from '../values/parseText';
import type { DocumentKind } from './DocumentKind';
import { inferIdentifier, searchPhrases } from './inference';
import { inferHolderName } from './inferHolder';

const MEMBER_ID_LABELS = `id, member id, member number, membership number, subscriber id,
  subscriber number, identification number, enrollee id, policy number, contract number,
  medical record number`;

const parseProgramName = createVocabularyParser(
  'Medicare, Medicaid, Medi-Cal, NHS, OHIP, RAMQ, Vitale, Assurance Maladie, Gesundheitskarte, Tessera Sanitaria, Tarjeta Sanitaria',
);

export const HEALTH_INSURANCE_CARD: DocumentKind = {
  rules: {
    memberId: { labels: MEMBER_ID_LABELS, inferValue: inferIdentifier },
    groupNumber: { labels: 'group, grp', parseValue: parseCode },
    planName: { labels: 'plan, plan type' },
    rxBin: { labels: 'bin, rx bin', parseValue: createPatternParser(/^\W*(\d{6})(?!\d)/) },
    rxPcn: { labels: 'pcn, rx pcn', parseValue: parseCode },
    rxGroup: { labels: 'rx grp, rx group', parseValue: parseCode },
    phone: { labels: 'member services, customer service, customer care, members' },
    expiresOn: { labels: 'end date, coverage ends' },
    holderName: { labels: 'subscriber, enrollee, employee', inferValue: inferHolderName },
  },
  otherLabels: `payer id, issuer, health plan, plan code, group name, employer, pcp, pcp phone,
    primary care, provider, prefix, suffix, copay, deductible, dependent, dependents, network, rx id`,
  ruleKeysByField: { subscriberName: 'holderName' },
};

export const PUBLIC_HEALTH_CARD: DocumentKind = {
  rules: {
    programName: { inferValue: searchPhrases(parseProgramName) },
    healthNumber: {
      labels: `${MEMBER_ID_LABELS}, medicare number, medicare claim number, medicaid id, nhs number,
        personal health number, card number, versichertennummer, codice fiscale`,
      inferValue: inferIdentifier,
    },
    coverageType: { labels: 'entitled to' },
    holderName: { labels: 'name of beneficiary', inferValue: inferHolderName },
  },
  ruleKeysByField: { cardholderName: 'holderName' },
};
