/** Diseases, abbreviations and common brands, as vaccination records print them. */
export const HUMAN_VACCINE_NAMES = `BCG, Chickenpox, Cholera, COVID-19, COVID, Diphtheria, DT, DTaP,
  DTP, DPT, Flu, Haemophilus, Hepatitis A, Hepatitis B, Hep A, Hep B, HBV, Hib, HPV,
  Human papillomavirus, Influenza, IPV, Japanese encephalitis, MCV4, Measles, MenACWY, MenB, MenC,
  Meningococcal, MMR, MMRV, Mpox, Mumps, OPV, PCV, Pertussis, Pneumococcal, Polio, Poliovirus, PPSV,
  Rabies, Rotavirus, RSV, Rubella, Shingles, Td, Tdap, Tetanus, Typhoid, Varicella, Whooping cough,
  Yellow fever, Zoster, 4-in-1, 6-in-1, Pentavalent, Hexavalent, Adacel, Bexsero, Boostrix,
  Comirnaty, Daptacel, Engerix, Fluarix, Fluzone, Gardasil, Havrix, Infanrix, Kinrix, Menactra,
  Menveo, Pediarix, Pentacel, Prevnar, Priorix, ProQuad, Rotarix, RotaTeq, Shingrix, Spikevax,
  Twinrix, Varivax, Vaxelis, Vaxzevria`;

export const PET_VACCINE_NAMES = `Adenovirus, Bordetella, Calicivirus, Canine influenza, DA2PP, DAPP,
  DHLPP, DHP, DHPP, DHPPi, Distemper, Feline leukemia, FeLV, FVRCP, Kennel cough, Lepto,
  Leptospirosis, Lyme, Myxomatosis, Panleukopenia, Parainfluenza, Parvo, Parvovirus, RHD`;

export const VACCINE_MANUFACTURERS = `AstraZeneca, Boehringer Ingelheim, Elanco, GlaxoSmithKline, GSK,
  Janssen, Johnson & Johnson, Merck, Merial, Moderna, MSD, Novavax, Pfizer-BioNTech, Pfizer,
  BioNTech, Sanofi Pasteur, Sanofi, Seqirus, Sinopharm, Sinovac, Virbac, Zoetis`;
